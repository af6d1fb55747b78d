import { PLANT_ORIGINS } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { DateTimeField, Field, SectionTile, Segments } from '../../../shared/ui';
import { selectToday, useAppSelector } from '../../../store';
import { usePlantField } from '../hooks/usePlantField';
import { AccessoryButton } from './AccessoryButton';

export function OriginSection() {
  const { t } = useTranslation('plantForm');
  const today = useAppSelector(selectToday);
  const origin = usePlantField('plant.origin');
  const acquiredOn = usePlantField('plant.acquiredOn');
  const clearButton = (
    <AccessoryButton
      icon="close"
      title={t('acquiredOn.clear')}
      label={t('acquiredOn.clearLabel')}
      onPress={() => acquiredOn.onChange(null)}
    />
  );
  return (
    <SectionTile title={t('story')}>
      <Field label={t('origin.label')}>
        <Segments
          label={t('origin.label')}
          options={PLANT_ORIGINS.map(value => ({ value, title: t(`origin.${value}`) }))}
          value={origin.value}
          onChange={origin.onChange}
        />
      </Field>
      <DateTimeField
        mode="date"
        label={t('acquiredOn.label')}
        accessory={acquiredOn.value !== null && clearButton}
        value={acquiredOn.value ?? today}
        isEmpty={acquiredOn.value === null}
        maxDay={today}
        onChange={acquiredOn.onChange}
      />
    </SectionTile>
  );
}
