import type { Reminder } from '@sunsill/mobile/src/platform/ReminderScheduler';

import { FakeReminderScheduler } from '../../dev/preview/reminders/FakeReminderScheduler';

function createVariable<Value>(value: Value) {
  return { getValue: () => value, setValue: (nextValue: Value) => void (value = nextValue) };
}

/** Records the calls that change the scheduler. `pressReminder` fires an action. */
export class InMemoryReminderScheduler extends FakeReminderScheduler {
  calls: { method: string; ids: string[] }[] = [];

  constructor() {
    super({
      isPermissionDenied: createVariable(false),
      pending: createVariable<Reminder[]>([]),
      delivered: createVariable<Reminder[]>([]),
    });
  }

  get pending() {
    return this.state.pending.getValue();
  }

  get delivered() {
    return this.state.delivered.getValue();
  }

  setPermission(isGranted: boolean) {
    this.state.isPermissionDenied.setValue(!isGranted);
  }

  override schedule(reminders: Reminder[]) {
    this.calls.push({ method: 'schedule', ids: reminders.map(({ id }) => id) });
    return super.schedule(reminders);
  }

  override cancelPending(ids: string[]) {
    this.calls.push({ method: 'cancelPending', ids });
    return super.cancelPending(ids);
  }

  override dismissDelivered(ids: string[]) {
    this.calls.push({ method: 'dismissDelivered', ids });
    return super.dismissDelivered(ids);
  }
}
