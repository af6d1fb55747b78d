import type { CareTask, Day } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, IconCircle, Row, Text } from '../../../../shared/ui';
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
  return (
    <Row gap="sm">
      <IconCircle name={CARE_TYPE_ICONS[task.type]} color={task.type} />
      <Column fill>
        <Text variant="strong">
          {`${typeName} `}
          <Text variant="label" color={task.overdueDayCount > 0 ? 'alert' : task.type}>
            {formatDueDay(task, today)}
          </Text>
        </Text>
        <Text variant="detail" color="textSecondary">
          {formatDueReason(task)}
        </Text>
      </Column>
      {task.previousCareOn !== today && (
        <IconButton
          icon="check-bold"
          color={task.type}
          label={t('plant.careNow', { type: typeName })}
          onPress={onComplete}
        />
      )}
    </Row>
  );
}
