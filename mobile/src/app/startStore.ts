import { startReminders } from '../features/reminders';
import { startSync } from '../features/sync';
import type { Services } from '../platform/Services';
import { type AppStore, createAppStore } from '../store';

/** Creates the store and registers the listeners that run with or without a React tree. */
export function startStore(services: Services): AppStore {
  const store = createAppStore(services);
  store.dispatch(startReminders());
  store.dispatch(startSync());
  return store;
}
