import { addDays, type CareType, type Day } from '@sunsill/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, Column, DateTimeField } from '../../../../shared/ui';
import { CareTypeField } from '../CareTypeField';

interface LogCareFormProps {
  today: Day;
  onSubmit: (type: CareType, occurredOn: Day) => void;
}

export function LogCareForm({ today, onSubmit }: LogCareFormProps) {
  const { t } = useTranslation('schedules');
  const [type, setType] = useState<CareType>('water');
  const [day, setDay] = useState(today);
  const dayOptions = [
    { value: today, title: t('today') },
    { value: addDays(today, -1), title: t('yesterday') },
    { value: addDays(today, -2), title: t('log.twoDaysAgo') },
  ];
  return (
    <Column gap="lg">
      <CareTypeField value={type} onChange={setType} />
      <Column gap="sm">
        <DateTimeField
          mode="date"
          label={t('log.day')}
          value={day}
          maxDay={today}
          onChange={setDay}
        />
        <ChipGroup label={t('log.recentDays')} options={dayOptions} value={day} onChange={setDay} />
      </Column>
      <Button title={t('log.save')} onPress={() => onSubmit(type, day)} />
    </Column>
  );
}
