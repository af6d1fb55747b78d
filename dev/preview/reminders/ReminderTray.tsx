import { CARE_ACTIONS } from '@sunsill/core';
import labels from '@sunsill/mobile/src/i18n/locales/en/reminders.json';
import type { Reminder, ReminderAction } from '@sunsill/mobile/src/platform/ReminderScheduler';
import { type ReactNode, useSyncExternalStore } from 'react';

import { Toggle } from '../controls/Toggle';
import { fakeClock } from '../fakes/fakeClock';
import { notificationState, previewReminderScheduler } from './previewReminderScheduler';

function advanceClockTo(timestamp: number) {
  if (timestamp > fakeClock.getNow()) fakeClock.setNow(timestamp);
}

/** A phone shows buttons only after delivery, so a pending reminder is delivered first. */
function pressReminder(reminder: Reminder, action: ReminderAction) {
  advanceClockTo(reminder.fireAt);
  void previewReminderScheduler.pressReminder(reminder, action);
}

function ReminderCard({ reminder, children }: { reminder: Reminder; children: ReactNode }) {
  const timeOfDay = new Date(reminder.fireAt).toTimeString().slice(0, 5);
  return (
    <article aria-label={reminder.title}>
      <small>
        {reminder.day} {timeOfDay} · {reminder.isAudible ? 'with sound' : 'silent'}
      </small>
      <h3>{reminder.title}</h3>
      <p>{reminder.body}</p>
      <div className="row">
        {CARE_ACTIONS.map(action => (
          <button key={action} onClick={() => pressReminder(reminder, action)}>
            {labels.actions[action]}
          </button>
        ))}
        {children}
      </div>
    </article>
  );
}

export function ReminderTray() {
  const { isPermissionDenied, pending, delivered } = notificationState;
  const pendingReminders = useSyncExternalStore(pending.subscribe, pending.getValue);
  const deliveredReminders = useSyncExternalStore(delivered.subscribe, delivered.getValue);
  return (
    <>
      <section aria-label="Delivered reminders">
        <h2>Delivered reminders ({deliveredReminders.length})</h2>
        <Toggle label="Deny notifications" observable={isPermissionDenied} />
        {deliveredReminders.map(reminder => (
          <ReminderCard key={reminder.id} reminder={reminder}>
            <button onClick={() => pressReminder(reminder, 'opened')}>Open</button>
            <button
              aria-label="Dismiss"
              onClick={() => previewReminderScheduler.dismissDelivered([reminder.id])}
            >
              ×
            </button>
          </ReminderCard>
        ))}
      </section>
      <section aria-label="Pending reminders">
        <h2>Pending reminders ({pendingReminders.length})</h2>
        {pendingReminders.length > 0 && <p>Each button first moves the clock to its reminder.</p>}
        {pendingReminders.map(reminder => (
          <ReminderCard key={reminder.id} reminder={reminder}>
            <button onClick={() => advanceClockTo(reminder.fireAt)}>Deliver</button>
          </ReminderCard>
        ))}
      </section>
    </>
  );
}
