import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../shared/hooks';
import { ActionBanner } from '../../../shared/ui';
import { selectDeviceSettings, selectPlants, useAppDispatch, useAppSelector } from '../../../store';
import { enableReminders } from '../permission.thunks';
import { selectHasReminderPermission } from '../reminders.slice';

/** Renders nothing unless the user has plants and the permission is known to be missing. */
export function ReminderPermissionBanner() {
  const { t } = useTranslation(['reminders', 'common']);
  const dispatch = useAppDispatch();
  const hasPermission = useAppSelector(selectHasReminderPermission);
  const hasPlants = useAppSelector(state => selectPlants(state).length > 0);
  const isDenied = useAppSelector(state => selectDeviceSettings(state).hasRequestedNotifications);
  const [handlePress] = useAsyncAction(() => dispatch(enableReminders()));

  if (hasPermission !== false || !hasPlants) return null;
  return (
    <ActionBanner
      icon="bell-off-outline"
      message={t('permission.title')}
      actionTitle={t(isDenied ? 'common:openSettings' : 'permission.request')}
      onPress={handlePress}
    />
  );
}
