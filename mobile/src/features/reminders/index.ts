export { ReminderPermissionBanner } from './components/ReminderPermissionBanner';
export { useOpenedReminderNavigation } from './hooks/useOpenedReminderNavigation';
export { requestReminderPermission } from './permission.thunks';
export { startReminders } from './startReminders';
