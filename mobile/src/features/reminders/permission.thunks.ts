import { type AppThunk, selectDeviceSettings, updateDeviceSettings } from '../../store';
import { permissionChecked } from './reminders.slice';

export function checkReminderPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { reminderScheduler }) => {
    const hasPermission = await reminderScheduler.hasPermission();
    dispatch(permissionChecked(hasPermission));
    return hasPermission;
  };
}

/** Shows the system prompt and resolves with whether the permission is granted. */
export function requestReminderPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { reminderScheduler }) => {
    await reminderScheduler.requestPermission();
    const hasPermission = await dispatch(checkReminderPermission());
    // Android reports a permission that was never requested as denied.
    await dispatch(updateDeviceSettings({ hasRequestedNotifications: true }));
    return hasPermission;
  };
}

/**
 * Opens the system settings if a repeated request is not granted. It always requests first,
 * because a backup restores `hasRequestedNotifications` and iOS lists the setting only after a
 * request on this device.
 */
export function enableReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const { hasRequestedNotifications } = selectDeviceSettings(getState());
    const hasPermission = await dispatch(requestReminderPermission());
    if (hasRequestedNotifications && !hasPermission) await device.openSettings();
  };
}
