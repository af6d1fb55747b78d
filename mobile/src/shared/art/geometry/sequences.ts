const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns `count` (at least 2) evenly spaced numbers from `start` to `end`, inclusive. */
export function createRange(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    interpolateNumber(start, end, index / (count - 1)),
  );
}

/** Returns a deterministic offset between -1 and 1 that makes repeated shapes look irregular. */
export function getJitter(index: number): number {
  return (((index + 1) ** 2 * GOLDEN_RATIO) % 1) * 2 - 1;
}
