import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY } from '../directories';
import { findForbiddenSources } from './bundleSources';
import { findPackageDirectory, type PhonePlatform, runPackageScript, runTool } from './tools';

const HERMES_COMPILER_PATH = path.join(
  findPackageDirectory('hermes-compiler'),
  process.platform === 'darwin' ? 'hermesc/osx-bin/hermesc' : 'hermesc/linux64-bin/hermesc',
);

function measureDirectoryBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .reduce((total, entry) => total + statSync(path.join(entry.parentPath, entry.name)).size, 0);
}

/** Bundles and compiles the app with the commands of a release build, and checks its sources. */
export function checkReleaseBundle(platform: PhonePlatform, outputDirectory: string) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  const assetDirectory = path.join(outputDirectory, 'assets');

  runPackageScript('expo', 'bin/cli', [
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', path.join(MOBILE_DIRECTORY, 'index.js')],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ...['--assets-dest', assetDirectory],
  ]);
  runTool(HERMES_COMPILER_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenSources = findForbiddenSources(sources);
  assert.ok(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains development files: ${forbiddenSources.join(', ')}`,
  );

  return {
    moduleCount: sources.length,
    bytecodeBytes: statSync(bytecodePath).size,
    assetBytes: measureDirectoryBytes(assetDirectory),
  };
}
