import type { CareAction, CareTask } from '@sunsill/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../../shared/navigation';
import { MIN_TOUCH_SIZE, spacing } from '../../../shared/theme';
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

/** With larger system text, Skip and Snooze get a line of their own. */
const MAX_INLINE_FONT_SCALE = 1.15;
const INLINE_BUTTONS_WIDTH = 94;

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

  const buttonProps = { type: task.type, taskName, onPress: applyAction };
  const isInline = PixelRatio.getFontScale() <= MAX_INLINE_FONT_SCALE;
  return (
    <RowTile tint={task.type} style={styles.tile}>
      <Column fill>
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
            <View style={isInline && styles.inlineDetails}>
              <Text variant="label" color={task.type}>
                {typeName}
              </Text>
              <Text variant="caption" color={task.overdueDayCount > 0 ? 'alert' : 'textSecondary'}>
                {dueText}
              </Text>
            </View>
          </Column>
        </Touchable>
        <Row style={isInline && styles.inlineButtons}>
          <TaskActionButton action="skipped" {...buttonProps} />
          <TaskActionButton action="snoozed" {...buttonProps} />
        </Row>
      </Column>
      <TaskActionButton action="done" {...buttonProps} />
    </RowTile>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  summary: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  // Skip and Snooze overlay the summary's corner, which leaves the full width to the plant's name.
  inlineDetails: { minHeight: MIN_TOUCH_SIZE - spacing.xs, paddingRight: INLINE_BUTTONS_WIDTH },
  inlineButtons: { bottom: 0, minWidth: INLINE_BUTTONS_WIDTH, position: 'absolute', right: 0 },
});
