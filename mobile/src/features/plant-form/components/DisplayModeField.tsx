import { DISPLAY_MODES } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { Field, Segments } from '../../../shared/ui';
import { PhotoSourceButtons } from '../../photos';
import { usePlantField } from '../hooks/usePlantField';

export function DisplayModeField() {
  const { t } = useTranslation('plantForm');
  const displayMode = usePlantField('plant.displayMode');
  const photo = usePlantField('plant.photoFileName');
  const isPhotoMode = displayMode.value === 'photo';
  const photoHint = t(photo.value === null ? 'displayMode.needsPhoto' : 'displayMode.privacy');
  return (
    <>
      <Field label={t('displayMode.label')} hint={isPhotoMode ? photoHint : undefined}>
        <Segments
          label={t('displayMode.label')}
          options={DISPLAY_MODES.map(mode => ({ value: mode, title: t(`displayMode.${mode}`) }))}
          value={displayMode.value}
          onChange={displayMode.onChange}
        />
      </Field>
      {isPhotoMode && photo.value === null && <PhotoSourceButtons onPicked={photo.onChange} />}
    </>
  );
}
