import path from 'node:path';

import { Piscina } from 'piscina';

/** `.js` in the production build, `.ts` when the server runs from source. */
const MODULE_EXTENSION = path.extname(__filename);

/**
 * Starts the module at `modulePath` (without extension) in a thread, which is replaced if it
 * crashes. onnxruntime-node blocks the calling thread, so no model may run on the main one.
 */
export function startInferenceWorker(modulePath: string, workerData?: unknown): Piscina {
  return new Piscina({
    filename: modulePath + MODULE_EXTENSION,
    execArgv: MODULE_EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : [],
    workerData,
    minThreads: 1,
    maxThreads: 1,
  });
}
