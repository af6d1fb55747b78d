import { CARE_TYPES, type CareType } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { Field, Segments } from '../../../shared/ui';
import { CARE_TYPE_ICONS } from '../careIcons';

interface CareTypeFieldProps {
  value: CareType;
  onChange: (type: CareType) => void;
}

export function CareTypeField({ value, onChange }: CareTypeFieldProps) {
  const { t } = useTranslation('schedules');
  const options = CARE_TYPES.map(type => ({
    value: type,
    title: t(`type.${type}`),
    icon: CARE_TYPE_ICONS[type],
  }));
  return (
    <Field label={t('form.type')}>
      <Segments label={t('form.type')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
