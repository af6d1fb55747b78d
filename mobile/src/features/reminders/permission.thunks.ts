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

/** Shows the system prompt the first time. After that, only the system settings can grant it. */
export function enableReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    if (selectDeviceSettings(getState()).hasRequestedNotifications) await device.openSettings();
    else await dispatch(requestReminderPermission());
  };
}
