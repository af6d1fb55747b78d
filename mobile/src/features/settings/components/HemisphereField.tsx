import { getSeason, type Hemisphere, HEMISPHERES } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { Field, Segments } from '../../../shared/ui';
import { selectToday, useAppSelector } from '../../../store';

interface HemisphereFieldProps {
  value: Hemisphere;
  onChange: (hemisphere: Hemisphere) => void;
}

export function HemisphereField({ value, onChange }: HemisphereFieldProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'hemisphere' });
  const today = useAppSelector(selectToday);
  const options = HEMISPHERES.map(hemisphere => ({ value: hemisphere, title: t(hemisphere) }));
  return (
    <Field label={t('title')} hint={t(getSeason(today, value))}>
      <Segments label={t('title')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
