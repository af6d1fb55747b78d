import { rm } from 'node:fs/promises';
import path from 'node:path';

import { buildServer } from './buildServer';

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');

async function runBuild(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await buildServer(OUTPUT_DIRECTORY);
  console.log(`Built the server in ${OUTPUT_DIRECTORY}`);
}

void runBuild();
