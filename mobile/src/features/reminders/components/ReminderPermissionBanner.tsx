import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAsyncAction } from '../../../shared/hooks';
import { radius, spacing } from '../../../shared/theme';
import { Button, Icon, Row, Text, Tile } from '../../../shared/ui';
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
    <Tile tint="action" style={styles.tile}>
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm">
          <Icon name="bell-off-outline" color="action" />
          <Text variant="label">{t('permission.title')}</Text>
        </Row>
        <Button
          title={t(isDenied ? 'common:openSettings' : 'permission.request')}
          variant="tonal"
          isCompact
          onPress={handlePress}
        />
      </Row>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.card, padding: spacing.sm, paddingLeft: spacing.md },
});
