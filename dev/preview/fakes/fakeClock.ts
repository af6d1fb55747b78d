import type { Clock } from '@sunsill/mobile/src/platform/Clock';

import { createObservable } from '../createObservable';

const TICK_INTERVAL_MS = 1000;

const offsetMs = createObservable('preview.clockOffsetMs', 0);

/** Runs at real speed from an adjustable starting point. */
export const fakeClock: Clock & { setNow(timestamp: number): void } = {
  getNow: () => Date.now() + offsetMs.getValue(),
  setNow: timestamp => offsetMs.setValue(timestamp - Date.now()),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  subscribe(listener) {
    const timer = setInterval(listener, TICK_INTERVAL_MS);
    const unsubscribe = offsetMs.subscribe(listener);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
