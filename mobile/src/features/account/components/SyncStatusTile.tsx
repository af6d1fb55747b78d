import { getLocalDay, getLocalTimeOfDay, type Timestamp } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDayCompact } from '../../../i18n/formatDay';
import { useTimeFormatter } from '../../../shared/hooks';
import { type Accent, spacing } from '../../../shared/theme';
import { Button, Column, IconCircle, type IconName, Row, Text, Tile } from '../../../shared/ui';
import { selectTimeZone, selectToday, useAppDispatch, useAppSelector } from '../../../store';
import { requestSync, selectSyncState, selectSyncStatus, type SyncStatus } from '../../sync';

interface StatusAppearance {
  icon: IconName;
  color: Accent;
}

const FAILURE_APPEARANCE: StatusAppearance = { icon: 'cloud-alert-outline', color: 'alert' };
const STATUS_APPEARANCES: Partial<Record<SyncStatus, StatusAppearance>> = {
  synced: { icon: 'cloud-check-outline', color: 'safe' },
  syncing: { icon: 'cloud-sync-outline', color: 'water' },
  waiting: { icon: 'cloud-upload-outline', color: 'water' },
  offline: { icon: 'cloud-off-outline', color: 'feed' },
};

function DetailRow({ label, value }: { label: string; value: string | number }) {
  return (
    <Row accessible wrap gap="sm" justify="space-between">
      <Text color="textSecondary">{label}</Text>
      <Text variant="label">{value}</Text>
    </Row>
  );
}

function useLastSyncText(lastSyncedAt: Timestamp | null): string {
  const { t } = useTranslation('account', { keyPrefix: 'sync' });
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const formatTime = useTimeFormatter();
  if (lastSyncedAt === null) return t('never');

  const day = getLocalDay(lastSyncedAt, timeZone);
  return t('dayAndTime', {
    day: day === today ? t('today') : formatDayCompact(day, today),
    time: formatTime(getLocalTimeOfDay(lastSyncedAt, timeZone)),
  });
}

export function SyncStatusTile() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const { link, changeCount, uploadCount, downloadCount } = useAppSelector(selectSyncState);
  const lastSyncText = useLastSyncText(link?.lastSyncedAt ?? null);
  const { icon, color } = STATUS_APPEARANCES[status] ?? FAILURE_APPEARANCE;

  return (
    <Tile tint={color} style={styles.tile}>
      <Row gap="md">
        <IconCircle name={icon} color={color} size={48} />
        <Column aria-live="polite" fill gap="xxs">
          <Text role="heading" variant="heading">
            {t(`status.${status}.title`)}
          </Text>
          <Text variant="detail" color="textSecondary">
            {t(`status.${status}.message`)}
          </Text>
        </Column>
      </Row>
      <Column gap="sm">
        <DetailRow label={t('sync.lastSync')} value={lastSyncText} />
        <DetailRow label={t('sync.changes')} value={changeCount || t('sync.none')} />
        {uploadCount > 0 && <DetailRow label={t('sync.uploads')} value={uploadCount} />}
        {downloadCount > 0 && <DetailRow label={t('sync.downloads')} value={downloadCount} />}
      </Column>
      <Button
        title={t('sync.syncNow')}
        icon="sync"
        isLoading={status === 'syncing'}
        onPress={() => dispatch(requestSync())}
      />
    </Tile>
  );
}

const styles = StyleSheet.create({ tile: { gap: spacing.lg } });
