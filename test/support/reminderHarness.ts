import { startReminders } from '@sunsill/mobile/src/features/reminders/startReminders';
import { type AppThunk, commitEdits, createAppStore, loadAppData } from '@sunsill/mobile/src/store';

import { createTestServices } from './testServices';

/** The test services resolve without timers, so a reconciliation ends within one macrotask. */
export function waitForReconciliation(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** Starts the app as the system does for a background event: no React tree, nothing loaded. */
export function startHeadlessStore(services: ReturnType<typeof createTestServices>) {
  const store = createAppStore(services);
  store.dispatch(startReminders());
  return store;
}

/** Returns a loaded store that holds `edits` and keeps the in-memory scheduler reconciled. */
export async function createReminderHarness(edits = [], services = createTestServices()) {
  const store = startHeadlessStore(services);
  const { clock, reminderScheduler: scheduler } = services;

  async function runThunk<Result>(thunk: AppThunk<Result>) {
    const result = await store.dispatch(thunk);
    await waitForReconciliation();
    return result;
  }

  async function advanceClockTo(isoTime: string, timeZone?: string) {
    scheduler.deliverDueReminders(Date.parse(isoTime));
    clock.setNow(isoTime, timeZone);
    await waitForReconciliation();
  }

  await runThunk(loadAppData());
  await runThunk(commitEdits(edits));
  return { store, services, scheduler, runThunk, advanceClockTo };
}

export type ReminderHarness = Awaited<ReturnType<typeof createReminderHarness>>;
