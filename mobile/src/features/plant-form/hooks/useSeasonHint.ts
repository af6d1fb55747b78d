import { getSeasonInterval } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../store';
import { selectSeason } from '../../care';
import { intervalTextSchema } from '../../schedules';

/** Describes the current season's water interval where it differs from a valid `intervalText`. */
export function useSeasonHint(intervalText: string | undefined, seasonal: boolean) {
  const { t } = useTranslation(['plantForm', 'schedules']);
  const season = useAppSelector(selectSeason);
  const baseIntervalDays = intervalTextSchema.safeParse(intervalText).data;
  if (baseIntervalDays === undefined) return undefined;

  const { intervalDays } = getSeasonInterval({ type: 'water', baseIntervalDays, seasonal }, season);
  if (intervalDays === null || intervalDays === baseIntervalDays) return undefined;
  return t('water.seasonal', {
    count: intervalDays,
    season: t(`schedules:inlineSeason.${season}`),
  });
}
