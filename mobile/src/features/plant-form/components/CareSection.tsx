import { useTranslation } from 'react-i18next';

import { SectionTile } from '../../../shared/ui';
import { TraitField } from './TraitField';

export function CareSection() {
  const { t } = useTranslation('plantForm');
  return (
    <SectionTile title={t('care')}>
      <TraitField trait="light" />
      <TraitField trait="watering" />
      <TraitField trait="petSafe" />
      <TraitField trait="plantType" />
    </SectionTile>
  );
}
