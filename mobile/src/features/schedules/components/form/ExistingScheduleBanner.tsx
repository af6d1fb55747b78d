import type { Schedule } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../shared/ui';
import { formatRule } from '../../careText';

/** Tells the user that saving overwrites `schedule`: a target has one schedule per care type. */
export function ExistingScheduleBanner({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation('schedules');
  return (
    <Banner
      icon="calendar-edit"
      color={schedule.type}
      title={t('form.existingTitle')}
      message={t(schedule.active ? 'form.existing' : 'form.existingPaused', {
        rule: formatRule(schedule),
      })}
    />
  );
}
