import path from 'node:path';

import { ensureModelFile } from '../../backend/src/models/modelFile';
import { BACKBONE_MODEL } from '../../backend/src/models/publishedModels';

export const DATA_DIRECTORY = path.join(__dirname, '../../.data');

/** Returns the backbone's path in `MODEL_DIRECTORY`, which defaults to the one `npm run dev` uses. */
export function ensureBackboneFile(): Promise<string> {
  const directory = process.env.MODEL_DIRECTORY || path.join(DATA_DIRECTORY, 'models');
  return ensureModelFile(BACKBONE_MODEL, { directory });
}

export function runCommand(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
