import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../shared/hooks';
import { Banner, Button } from '../../../shared/ui';
import { selectDeviceSettings, useAppDispatch, useAppSelector } from '../../../store';
import { enableReminders } from '../permission.thunks';
import { selectHasReminderPermission } from '../reminders.slice';

/** Renders nothing unless the notification permission is known to be missing. */
export function ReminderPermissionBanner() {
  const { t } = useTranslation(['reminders', 'common']);
  const dispatch = useAppDispatch();
  const hasPermission = useAppSelector(selectHasReminderPermission);
  const isDenied = useAppSelector(state => selectDeviceSettings(state).hasRequestedNotifications);
  const [handlePress] = useAsyncAction(() => dispatch(enableReminders()));

  if (hasPermission !== false) return null;
  return (
    <Banner
      icon="bell-off-outline"
      title={t('permission.title')}
      message={t(isDenied ? 'permission.denied' : 'permission.unrequested')}
    >
      <Button
        title={t(isDenied ? 'common:openSettings' : 'permission.request')}
        variant="tonal"
        isCompact
        onPress={handlePress}
      />
    </Banner>
  );
}
