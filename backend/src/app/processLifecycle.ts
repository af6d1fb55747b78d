import { once } from 'node:events';

import { ConfigurationError } from './settings';

/** Runs an entry point and exits when it ends. Its signal aborts when the process is told to stop. */
export function runProcess(entryPoint: (shutdownSignal: AbortSignal) => Promise<void>): void {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort());

  entryPoint(controller.signal).then(
    () => process.exit(0),
    error => {
      console.error(error instanceof ConfigurationError ? error.message : error);
      process.exit(1);
    },
  );
}

export async function waitForAbort(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await once(signal, 'abort');
}
