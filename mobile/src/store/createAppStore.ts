import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import type { Services } from '../platform/Services';
import { clockTicked, readClock, selectToday } from './clock.slice';
import { addAppListener } from './listeners';
import { reloadCareEvents } from './loadAppData';
import { rootReducer } from './rootReducer';
import type { ThunkContext } from './types';

/** After the date moves back, tasks can depend on older care events than the store holds. */
const dateRollbackListener = addAppListener({
  predicate: (_action, state, previousState) => selectToday(state) < selectToday(previousState),
  effect: (_action, { dispatch }) => dispatch(reloadCareEvents()),
});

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
  store.dispatch(dateRollbackListener);
  services.clock.subscribe(() => store.dispatch(clockTicked(readClock(services.clock))));
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
