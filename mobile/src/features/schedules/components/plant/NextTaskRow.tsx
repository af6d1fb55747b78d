import type { CareTask, Day } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../shared/theme';
import { Button, Column, Icon, Row, Text } from '../../../../shared/ui';
import { CARE_TYPE_ICONS } from '../../careIcons';
import { formatDueDay, formatDueReason } from '../../careText';

interface NextTaskRowProps {
  task: CareTask;
  today: Day;
  onComplete: () => void;
}

export function NextTaskRow({ task, today, onComplete }: NextTaskRowProps) {
  const { t } = useTranslation('schedules');
  const typeName = t(`type.${task.type}`);
  const isDue = task.dueOn <= today;
  return (
    <Row gap="sm">
      <Icon name={CARE_TYPE_ICONS[task.type]} color={task.type} />
      <Column fill accessible>
        <Row wrap align="baseline" style={styles.title}>
          <Text variant="strong">{typeName}</Text>
          <Text variant="label" color={task.overdueDayCount > 0 ? 'alert' : task.type}>
            {formatDueDay(task, today)}
          </Text>
        </Row>
        <Text variant="detail" color="textSecondary">
          {formatDueReason(task)}
        </Text>
      </Column>
      {task.previousCareOn !== today && (
        <Button
          title={t(isDue ? 'plant.done' : 'plant.doneEarly')}
          variant={isDue ? 'filled' : 'tonal'}
          isCompact
          color={task.type}
          label={t('plant.careNow', { type: typeName })}
          onPress={onComplete}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { columnGap: spacing.sm } });
