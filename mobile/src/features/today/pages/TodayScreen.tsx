import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDay } from '../../../i18n/formatDay';
import { spacing } from '../../../shared/theme';
import { Badge, Column, Header, Screen, useContentPadding } from '../../../shared/ui';
import { selectToday, useAppSelector } from '../../../store';
import { SessionExpiredBanner } from '../../account';
import { selectDueTasks } from '../../care';
import { ReminderPermissionBanner } from '../../reminders';
import { MissingWateringBanner, useUndoableCare } from '../../schedules';
import { RoomHeading } from '../components/RoomHeading';
import { SeasonLine } from '../components/SeasonLine';
import { TaskTile } from '../components/TaskTile';
import { TodayEmptyState } from '../components/TodayEmptyState';
import { isTaskRow, selectTodayRows, type TodayRow } from '../today.selectors';

/** Scroll anchoring would leave a task that Undo restores above the visible area. */
const NO_SCROLL_ANCHORING = { disabled: true };

function TodayListHeader() {
  return (
    <Column gap="md" style={styles.listHeader}>
      <ReminderPermissionBanner />
      <SessionExpiredBanner />
      <MissingWateringBanner />
      <SeasonLine />
    </Column>
  );
}

export function TodayScreen() {
  const { t } = useTranslation('today');
  const today = useAppSelector(selectToday);
  const rows = useAppSelector(selectTodayRows);
  const taskCount = useAppSelector(state => selectDueTasks(state).length);
  const commitCare = useUndoableCare();
  const contentPadding = useContentPadding();

  const renderRow = useCallback<ListRenderItem<TodayRow>>(
    ({ item }) =>
      isTaskRow(item) ? (
        <TaskTile task={item} commitCare={commitCare} />
      ) : (
        <RoomHeading room={item} commitCare={commitCare} />
      ),
    [commitCare],
  );

  const header = (
    <Header
      title={t('title')}
      subtitle={formatDay(today, 'weekdayDayMonth')}
      actions={taskCount > 0 && <Badge title={t('remaining', { taskCount })} color="action" />}
    />
  );
  return (
    <Screen header={header}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.id}
        getItemType={row => (isTaskRow(row) ? 'task' : 'room')}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        ListHeaderComponent={TodayListHeader}
        ListEmptyComponent={TodayEmptyState}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.xs } });
