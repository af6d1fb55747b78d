import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import type { Services } from '../platform/Services';
import { clockTicked, readClock } from './clock.slice';
import { rootReducer } from './rootReducer';
import type { ThunkContext } from './types';

/** The store needs no React tree: headless reminder actions and the UI share one instance. */
export function createAppStore(services: Services) {
  const context: ThunkContext = { ...services, writeLock: new Mutex() };
  const listeners = createListenerMiddleware({ extra: context });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { clock: readClock(services.clock) },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  services.clock.subscribe(() => store.dispatch(clockTicked(readClock(services.clock))));
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
