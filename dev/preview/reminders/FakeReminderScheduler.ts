import type {
  Reminder,
  ReminderAction,
  ReminderActionHandler,
  ReminderScheduler,
} from '@sunsill/mobile/src/platform/ReminderScheduler';

interface Variable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
}

/** What the operating system stores, which outlives the app's process. */
interface SystemState {
  isPermissionDenied: Variable<boolean>;
  pending: Variable<Reminder[]>;
  delivered: Variable<Reminder[]>;
}

function removeReminders(list: Variable<Reminder[]>, ids: string[]) {
  list.setValue(list.getValue().filter(({ id }) => !ids.includes(id)));
}

function putReminders(list: Variable<Reminder[]>, reminders: Reminder[]) {
  const entries = [...list.getValue(), ...reminders].map(
    reminder => [reminder.id, reminder] as const,
  );
  list.setValue([...new Map(entries).values()].sort((left, right) => left.fireAt - right.fireAt));
}

/** Simulates the system's notification center. */
export class FakeReminderScheduler implements ReminderScheduler {
  needsGroupHeader = false;
  private handler?: ReminderActionHandler;

  constructor(protected readonly state: SystemState) {}

  async hasPermission() {
    return !this.state.isPermissionDenied.getValue();
  }

  /** Shows no prompt: `isPermissionDenied` already holds the user's answer. */
  async requestPermission() {}

  async schedule(reminders: Reminder[]) {
    putReminders(this.state.pending, reminders);
  }

  async cancelPending(ids: string[]) {
    removeReminders(this.state.pending, ids);
  }

  async dismissDelivered(ids: string[]) {
    removeReminders(this.state.delivered, ids);
  }

  async listPending() {
    return this.state.pending.getValue();
  }

  async listDelivered() {
    return this.state.delivered.getValue();
  }

  onAction(handler: ReminderActionHandler) {
    this.handler = handler;
  }

  deliverDueReminders(now: number) {
    const dueReminders = this.state.pending.getValue().filter(({ fireAt }) => fireAt <= now);
    if (dueReminders.length === 0) return;
    removeReminders(
      this.state.pending,
      dueReminders.map(({ id }) => id),
    );
    if (!this.state.isPermissionDenied.getValue()) putReminders(this.state.delivered, dueReminders);
  }

  /** Removes the notification before it calls the handler, as both platforms do. */
  async pressReminder(reminder: Reminder, action: ReminderAction) {
    removeReminders(this.state.delivered, [reminder.id]);
    await this.handler?.(reminder, action);
  }
}
