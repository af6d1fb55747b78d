import { AppState } from 'react-native';

import type { Clock } from '../../platform/Clock';

const TICK_INTERVAL_MS = 60_000;

export const systemClock: Clock = {
  getNow: () => Date.now(),

  // Hermes on iOS rejects some system zone names, such as Asia/Kolkata, until it has resolved them
  // as its own default.
  getTimeZone: () => new Intl.DateTimeFormat('en-US').resolvedOptions().timeZone,

  /**
   * Ticks at the start of every minute, which covers midnight and changes of the clock or time zone,
   * and on return to the foreground, because timers pause in the background.
   */
  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleTick() {
      timer = setTimeout(emitTick, TICK_INTERVAL_MS - (Date.now() % TICK_INTERVAL_MS));
    }

    function emitTick() {
      clearTimeout(timer);
      scheduleTick();
      listener();
    }

    scheduleTick();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') emitTick();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
