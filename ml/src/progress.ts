import { setImmediate } from 'node:timers/promises';

import { SingleBar } from 'cli-progress';

const LOG_INTERVAL_MS = 10_000;

export interface ProgressOptions {
  showsProgress?: boolean;
}

/** Maps `items` one at a time. Progress goes to standard error: a bar on a terminal, else lines. */
export async function mapWithProgress<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result | Promise<Result>,
  { title, showsProgress }: ProgressOptions & { title: string },
): Promise<Result[]> {
  const barOptions = {
    format: `${title} [{bar}] {value}/{total}, {eta_formatted} left`,
    noTTYOutput: true,
    notTTYSchedule: LOG_INTERVAL_MS,
    synchronousUpdate: process.stderr.isTTY === true,
  };
  const bar = showsProgress ? new SingleBar(barOptions) : undefined;
  const results: Result[] = [];
  bar?.start(items.length, 0);
  try {
    for (const item of items) {
      results.push(await mapItem(item));
      bar?.increment();
      // Lets the bar's timer and signal handlers run between synchronous items.
      await setImmediate();
    }
  } finally {
    bar?.stop();
  }
  return results;
}
