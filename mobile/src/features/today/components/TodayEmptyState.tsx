import { addDays } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../../i18n/formatDay';
import { WindowScene } from '../../../shared/art';
import { useAppNavigation } from '../../../shared/navigation';
import { spacing, useThemeName } from '../../../shared/theme';
import { Button, Column, EmptyState, Text } from '../../../shared/ui';
import { selectPlants, selectToday, useAppSelector } from '../../../store';
import { selectEarliestDueDay } from '../../care';
import { formatDueDay, TaskPreviewTile } from '../../schedules';
import { selectEarliestTasks } from '../today.selectors';

const MAX_PREVIEW_COUNT = 3;

export function TodayEmptyState() {
  const { t } = useTranslation(['today', 'schedules']);
  const navigation = useAppNavigation();
  const themeName = useThemeName();
  const today = useAppSelector(selectToday);
  const hasPlants = useAppSelector(state => selectPlants(state).length > 0);
  const nextDueOn = useAppSelector(selectEarliestDueDay);
  const nextTasks = useAppSelector(selectEarliestTasks);
  const unlistedCount = nextTasks.length - MAX_PREVIEW_COUNT;

  function getMessage() {
    if (!hasPlants) return t('empty.noPlants');
    if (nextDueOn === null) return t('empty.noTasks');
    if (nextDueOn === addDays(today, 1)) return t('empty.nextTomorrow');
    return t('empty.nextOn', { day: formatDay(nextDueOn, 'weekdayDayMonth') });
  }

  return (
    <Column gap="md" style={styles.container}>
      <EmptyState
        image={<WindowScene width={230} variant={themeName === 'evening' ? 'evening' : 'day'} />}
        title={t('empty.title')}
        message={getMessage()}
      >
        {nextDueOn === null && (
          <Button
            title={t(hasPlants ? 'schedules:add' : 'empty.addPlant')}
            icon="plus"
            onPress={() =>
              hasPlants ? navigation.navigate('ScheduleForm', {}) : navigation.navigate('AddPlant')
            }
          />
        )}
      </EmptyState>
      <View>
        {nextTasks.slice(0, MAX_PREVIEW_COUNT).map(task => (
          <TaskPreviewTile key={task.id} task={task} detail={formatDueDay(task, today)} />
        ))}
        {unlistedCount > 0 && (
          <Text variant="label" color="textSecondary" align="center">
            {t('empty.unlisted', { count: unlistedCount })}
          </Text>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.sm } });
