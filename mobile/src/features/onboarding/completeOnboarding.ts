import type { Hemisphere } from '@sunsill/core';

import { type AppThunk, updateDeviceSettings } from '../../store';
import { setHemisphere } from '../care';
import { requestReminderPermission } from '../reminders';

export function completeOnboarding(
  hemisphere: Hemisphere,
  shouldRequestPermission: boolean,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(setHemisphere(hemisphere));
    if (shouldRequestPermission) await dispatch(requestReminderPermission());
    await dispatch(updateDeviceSettings({ hasCompletedOnboarding: true }));
  };
}
