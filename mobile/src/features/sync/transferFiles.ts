import { classifySyncError } from './syncFailure';

const WORKER_COUNT = 3;

/**
 * Runs `transferFile` for each name until `shouldStop` returns true, and returns the errors. A worker
 * skips a bad file but exits on a network or server failure, so an outage costs one request each.
 */
export async function transferFiles(
  fileNames: string[],
  transferFile: (fileName: string) => Promise<void>,
  shouldStop: () => boolean,
): Promise<unknown[]> {
  const queue = [...fileNames];
  const errors: unknown[] = [];

  async function runWorker() {
    while (!shouldStop()) {
      const fileName = queue.pop();
      if (!fileName) return;
      try {
        await transferFile(fileName);
      } catch (error) {
        errors.push(error);
        if (classifySyncError(error) !== 'unexpected') return;
      }
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  return errors;
}
