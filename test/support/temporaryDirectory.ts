import { mkdirSync, mkdtempSync } from 'node:fs';
import path from 'node:path';

const PARENT_DIRECTORY = path.join(__dirname, '../../test-results/temporary');

export function createTemporaryDirectory(): string {
  mkdirSync(PARENT_DIRECTORY, { recursive: true });
  return mkdtempSync(PARENT_DIRECTORY + path.sep);
}
