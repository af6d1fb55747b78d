import type { Schedule } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../shared/ui';
import { selectRecord, useAppSelector } from '../../../store';

export function InheritedScheduleText({ schedule }: { schedule: Schedule | null }) {
  const { t } = useTranslation('plantForm');
  const collection = useAppSelector(state => selectRecord(state, 'collection', schedule?.scopeId));
  if (!schedule) return <Text>{t('water.none')}</Text>;

  const interval = t('water.every', { count: schedule.baseIntervalDays });
  return (
    <Text>
      {collection
        ? t('water.inheritedFromCollection', { name: collection.name, interval })
        : t('water.inheritedFromAll', { interval })}
    </Text>
  );
}
