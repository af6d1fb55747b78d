import { addDays } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { DateTimeField, Field, Segments } from '../../../shared/ui';
import { selectToday, useAppSelector } from '../../../store';
import { usePlantField } from '../hooks/usePlantField';

const OPTIONS = ['today', 'yesterday', 'earlier', 'unknown'] as const;

export function LastWateredField() {
  const { t } = useTranslation('plantForm');
  const today = useAppSelector(selectToday);
  const { value, onChange } = usePlantField('lastWateredOn');
  const daysByOption = {
    today,
    yesterday: addDays(today, -1),
    earlier: addDays(today, -2),
    unknown: null,
  };
  const selectedOption = OPTIONS.find(option => daysByOption[option] === value) ?? 'earlier';
  return (
    <>
      <Field
        label={t('lastWatered.label')}
        hint={value === null ? t('lastWatered.unknownHint') : undefined}
      >
        <Segments
          label={t('lastWatered.label')}
          options={OPTIONS.map(option => ({ value: option, title: t(`lastWatered.${option}`) }))}
          value={selectedOption}
          onChange={option => onChange(daysByOption[option])}
        />
      </Field>
      {selectedOption === 'earlier' && value !== null && (
        <DateTimeField
          mode="date"
          label={t('lastWatered.date')}
          value={value}
          maxDay={today}
          onChange={onChange}
        />
      )}
    </>
  );
}
