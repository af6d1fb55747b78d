import type { CareAction, CareTask } from '@sunsill/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { Column, Row, Text, Touchable } from '../../../shared/ui';
import { selectRecord, selectToday, useAppSelector } from '../../../store';
import { applyTaskAction } from '../../care';
import {
  CareThumbnail,
  type CommitCare,
  describeCareResult,
  formatDueDay,
  RowTile,
} from '../../schedules';
import { TaskActionButton } from './TaskActionButton';

const BUTTON_ORDER: CareAction[] = ['skipped', 'snoozed', 'done'];

interface TaskTileProps {
  task: CareTask;
  commitCare: CommitCare;
}

export const TaskTile = memo(function TaskTile({ task, commitCare }: TaskTileProps) {
  const { t } = useTranslation(['today', 'schedules']);
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const plant = useAppSelector(state => selectRecord(state, 'plant', task.plantId));
  if (!plant) return null;

  const typeName = t(`schedules:type.${task.type}`);
  const taskName = t('taskName', { type: typeName, nickname: plant.nickname });
  const dueText = formatDueDay(task, today);

  function applyAction(action: CareAction) {
    commitCare(applyTaskAction([task.occurrenceKey], action), state =>
      describeCareResult(state, task, action),
    );
  }

  return (
    <RowTile tint={task.type} style={styles.tile}>
      <Touchable
        label={`${taskName}, ${dueText}`}
        onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
        style={styles.summary}
      >
        <CareThumbnail plant={plant} type={task.type} />
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {plant.nickname}
          </Text>
          <Text variant="label" color={task.type}>
            {typeName}
          </Text>
          {task.overdueDayCount > 0 && (
            <Text variant="caption" color="alert">
              {dueText}
            </Text>
          )}
        </Column>
      </Touchable>
      <Row style={styles.buttons}>
        {BUTTON_ORDER.map(action => (
          <TaskActionButton
            key={action}
            action={action}
            type={task.type}
            taskName={taskName}
            onPress={applyAction}
          />
        ))}
      </Row>
    </RowTile>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    rowGap: spacing.sm,
  },
  // On a narrow screen or with large text, the buttons wrap and fill a line of their own.
  summary: {
    alignItems: 'center',
    flexBasis: 156,
    flexDirection: 'row',
    flexGrow: 6,
    gap: spacing.sm,
  },
  buttons: { flexGrow: 1 },
});
