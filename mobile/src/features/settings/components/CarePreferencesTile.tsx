import type { Hemisphere, TimeOfDay } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../shared/hooks';
import { DateTimeField, SectionTile } from '../../../shared/ui';
import { selectPreferences, useAppDispatch, useAppSelector } from '../../../store';
import { setDefaultReminderTime, setHemisphere } from '../../care';
import { HemisphereField } from './HemisphereField';

export function CarePreferencesTile() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const [saveHemisphere] = useAsyncAction((value: Hemisphere) => dispatch(setHemisphere(value)));
  const [saveTime] = useAsyncAction((value: TimeOfDay) => dispatch(setDefaultReminderTime(value)));

  return (
    <SectionTile title={t('care')}>
      <HemisphereField value={preferences.hemisphere} onChange={saveHemisphere} />
      <DateTimeField
        mode="time"
        label={t('reminderTime')}
        hint={t('reminderTimeHint')}
        value={preferences.defaultReminderTime}
        onChange={saveTime}
      />
    </SectionTile>
  );
}
