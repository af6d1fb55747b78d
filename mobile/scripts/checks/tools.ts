import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY } from '../directories';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** The bundles are never run, so the server address only has to be valid. */
const CHECK_ENVIRONMENT = {
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_SERVER_URL: 'https://sunsill.invalid',
};

/** `require.resolve` cannot locate a package whose `exports` omit package.json. */
export function findPackageDirectory(packageName: string): string {
  const directory = module.paths.map(parent => path.join(parent, packageName)).find(existsSync);
  if (!directory) throw new Error(`${packageName} is not installed`);
  return directory;
}

/** Returns the standard output. On a non-zero exit code, throws an error with the standard error. */
export function runTool(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, ...CHECK_ENVIRONMENT },
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

export function runPackageScript(packageName: string, scriptPath: string, args: string[]): string {
  const absolutePath = path.join(findPackageDirectory(packageName), scriptPath);
  return runTool(process.execPath, [absolutePath, ...args]);
}
