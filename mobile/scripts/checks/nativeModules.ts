import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';

import { dependencies } from '../../package.json';
import { dependencies as excludedDependencies } from '../../react-native.config';
import { MOBILE_DIRECTORY } from '../directories';
import { findPackageDirectory, type PhonePlatform, runPackageScript } from './tools';

const NATIVE_MANIFEST_PATTERN = /\.podspec$|^expo-module\.config\.json$/;
const APP_SPEC_FILE_NAME = 'NativeLaunchThemeSpec.java';

function needsAutolinking(packageName: string): boolean {
  if (packageName === 'react-native' || packageName in excludedDependencies) return false;
  const fileNames = readdirSync(findPackageDirectory(packageName));
  return fileNames.some(fileName => NATIVE_MANIFEST_PATTERN.test(fileName));
}

function runAutolinking<Result>(command: string, platform: PhonePlatform): Result {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(runPackageScript('expo', 'bin/autolinking', args)) as Result;
}

/** Runs the commands that Gradle and CocoaPods run, and returns the number of linked libraries. */
export function checkAutolinking(platform: PhonePlatform): number {
  const config = runAutolinking<{ dependencies: object }>('react-native-config', platform);
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>('resolve', platform);
  const linkedNames = new Set([
    ...Object.keys(config.dependencies),
    ...modules.map(expoModule => expoModule.packageName),
  ]);

  const nativeNames = Object.keys(dependencies).filter(needsAutolinking);
  const unlinkedNames = nativeNames.filter(packageName => !linkedNames.has(packageName));
  assert.ok(unlinkedNames.length === 0, `Not linked on ${platform}: ${unlinkedNames.join(', ')}`);
  return linkedNames.size;
}

/** Generates the native interfaces of the app and its libraries for both platforms. */
export function checkCodegen(outputDirectory: string) {
  runPackageScript('react-native', 'scripts/generate-codegen-artifacts.js', [
    ...['--path', MOBILE_DIRECTORY, '--targetPlatform', 'all'],
    ...['--outputPath', outputDirectory, '--forceOutputPath'],
  ]);
  const filePaths = readdirSync(outputDirectory, { encoding: 'utf8', recursive: true });
  assert.ok(
    filePaths.some(filePath => filePath.endsWith(APP_SPEC_FILE_NAME)),
    `Codegen did not generate ${APP_SPEC_FILE_NAME}`,
  );
}
