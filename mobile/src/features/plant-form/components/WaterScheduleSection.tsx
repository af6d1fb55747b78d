import {
  findInheritedWaterSchedule,
  findOwnWaterSchedule,
  getDefaultWaterInterval,
  type Plant,
  PROPOSED_WATER_INTERVAL_DAYS,
} from '@sunsill/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, SectionTile, Text } from '../../../shared/ui';
import { selectSchedules, useAppSelector } from '../../../store';
import { IntervalField } from '../../schedules';
import { usePlantField } from '../hooks/usePlantField';
import { useSeasonHint } from '../hooks/useSeasonHint';
import type { PlantFormValues } from '../plantForm.schema';
import { InheritedScheduleText } from './InheritedScheduleText';
import { LastWateredField } from './LastWateredField';
import { SuggestedMark } from './SuggestedMark';

export function WaterScheduleSection({ storedPlant }: { storedPlant: Plant | undefined }) {
  const { t } = useTranslation('plantForm');
  const schedules = useAppSelector(selectSchedules);
  const { value, error, ref, onChange, onBlur } = usePlantField('waterIntervalDays');
  const [watering, collectionIds] = useWatch<PlantFormValues, ['plant.watering', 'collectionIds']>({
    name: ['plant.watering', 'collectionIds'],
  });

  const ownSchedule = storedPlant && findOwnWaterSchedule(schedules, storedPlant.id);
  const inheritedSchedule = ownSchedule
    ? null
    : findInheritedWaterSchedule(schedules, collectionIds);
  const proposedDays = PROPOSED_WATER_INTERVAL_DAYS[watering];
  const defaultDays = getDefaultWaterInterval({ schedules, storedPlant, watering, collectionIds });
  const intervalText = value ?? defaultDays?.toString();
  const isProposed = intervalText === String(proposedDays);
  const seasonHint = useSeasonHint(intervalText, ownSchedule?.seasonal ?? true);

  function applyProposal() {
    onChange(defaultDays === proposedDays ? null : String(proposedDays));
  }

  if (ownSchedule?.active === false) {
    return (
      <SectionTile title={t('water.title')}>
        <Text>{t('water.paused')}</Text>
      </SectionTile>
    );
  }
  const buttonProps = { isCompact: true, variant: 'tonal' } as const;
  return (
    <SectionTile title={t('water.title')} action={isProposed && <SuggestedMark />}>
      {intervalText === undefined ? (
        <>
          <InheritedScheduleText schedule={inheritedSchedule} />
          <Button {...buttonProps} title={t('water.useOwn')} onPress={applyProposal} />
        </>
      ) : (
        <>
          <IntervalField
            ref={ref}
            label={t('water.interval')}
            value={intervalText}
            hint={seasonHint}
            error={error?.message}
            onChange={onChange}
            onBlur={onBlur}
          />
          {!isProposed && (
            <Button
              {...buttonProps}
              icon="restore"
              title={t('water.useProposed', { dayCount: proposedDays })}
              onPress={applyProposal}
            />
          )}
          {inheritedSchedule && (
            <Button
              {...buttonProps}
              title={t('water.useInherited')}
              onPress={() => onChange(null)}
            />
          )}
        </>
      )}
      {!storedPlant && <LastWateredField />}
    </SectionTile>
  );
}
