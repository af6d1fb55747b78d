import { listSeasonIntervals } from '@sunsill/core';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, DateTimeField, SwitchRow, Tile } from '../../../../shared/ui';
import { intervalTextSchema } from '../../intervalText.schema';
import type { ScheduleFormValues } from '../../scheduleForm.schema';
import { IntervalField } from '../IntervalField';
import { SeasonChart } from './SeasonChart';

export function TimingFields() {
  const { t } = useTranslation('schedules');
  const { control } = useFormContext<ScheduleFormValues>();
  const [type, intervalText, seasonal] = useWatch({
    control,
    name: ['type', 'baseIntervalDays', 'seasonal'],
  });
  const baseIntervalDays = intervalTextSchema.safeParse(intervalText).data;

  return (
    <Tile>
      <Column gap="md">
        <Controller
          control={control}
          name="baseIntervalDays"
          render={({ field, fieldState }) => (
            <IntervalField
              {...field}
              label={t('form.interval')}
              error={fieldState.error?.message}
            />
          )}
        />
        <SeasonChart
          type={type}
          intervals={
            baseIntervalDays ? listSeasonIntervals({ type, baseIntervalDays, seasonal }) : []
          }
        />
        <Controller
          control={control}
          name="seasonal"
          render={({ field }) => (
            <SwitchRow
              title={t('form.seasonal')}
              subtitle={t(`form.seasonalHint.${type}`)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="timeOfDay"
          render={({ field }) => (
            <DateTimeField
              mode="time"
              label={t('form.timeOfDay')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Column>
    </Tile>
  );
}
