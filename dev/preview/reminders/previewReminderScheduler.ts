import type { Reminder } from '@sunsill/mobile/src/platform/ReminderScheduler';

import { createObservable } from '../createObservable';
import { fakeClock } from '../fakes/fakeClock';
import { FakeReminderScheduler } from './FakeReminderScheduler';

export const notificationState = {
  isPermissionDenied: createObservable('preview.isNotificationDenied', false),
  pending: createObservable<Reminder[]>('preview.pendingReminders', []),
  delivered: createObservable<Reminder[]>('preview.deliveredReminders', []),
};

export const previewReminderScheduler = new FakeReminderScheduler(notificationState);

fakeClock.subscribe(() => previewReminderScheduler.deliverDueReminders(fakeClock.getNow()));

// On a phone, the app returns to the foreground after the user changes a permission.
notificationState.isPermissionDenied.subscribe(() =>
  document.dispatchEvent(new Event('visibilitychange')),
);
