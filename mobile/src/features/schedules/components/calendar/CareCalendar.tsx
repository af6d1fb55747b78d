import { FlashList } from '@shopify/flash-list';
import { type CareTask, getLatestDay } from '@sunsill/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../../../i18n/formatDay';
import { spacing } from '../../../../shared/theme';
import { Badge, SectionHeading, Text, useContentPadding } from '../../../../shared/ui';
import { selectToday, useAppSelector } from '../../../../store';
import { formatDueDay } from '../../careText';
import { selectSortedDayForecast } from '../../forecast.selectors';
import { TaskPreviewTile } from '../TaskPreviewTile';
import { MonthTile } from './MonthTile';

/** A month grid, followed by the tasks forecast for the selected day. */
export function CareCalendar() {
  const { t } = useTranslation('schedules');
  const today = useAppSelector(selectToday);
  const [requestedDay, setRequestedDay] = useState(today);
  const selectedDay = getLatestDay(requestedDay, today);
  const tasks = useAppSelector(state => selectSortedDayForecast(state, selectedDay));
  const contentPadding = useContentPadding();

  function renderTask({ item: task }: { item: CareTask }) {
    const isOpenOccurrence = selectedDay === getLatestDay(task.dueOn, today);
    const detail = isOpenOccurrence ? formatDueDay(task, today) : t('calendar.projected');
    return <TaskPreviewTile task={task} detail={detail} />;
  }

  const taskCountText = t('calendar.taskCount', { count: tasks.length });
  const listHeader = (
    <>
      <MonthTile today={today} selectedDay={selectedDay} onSelectDay={setRequestedDay} />
      <View style={styles.heading}>
        <SectionHeading
          title={formatDay(selectedDay, 'weekdayDayMonth')}
          action={tasks.length > 0 && <Badge title={taskCountText} />}
        />
        {tasks.length === 0 && <Text color="textSecondary">{t('calendar.noTasks')}</Text>}
      </View>
    </>
  );
  return (
    <FlashList
      data={tasks}
      renderItem={renderTask}
      keyExtractor={task => task.id}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={listHeader}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
  },
});
