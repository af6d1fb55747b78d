import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../shared/navigation';
import { SelectField } from '../../../shared/ui';
import type { PlantFormValues } from '../plantForm.schema';

export function SpeciesField() {
  const { t } = useTranslation('plantForm');
  const navigation = useAppNavigation();
  const plant = useWatch<PlantFormValues, 'plant'>({ name: 'plant' });
  const names = new Set([plant.commonName, plant.scientificName].filter(name => name !== null));

  function openSearch() {
    const photoFileName = plant.photoFileName ?? undefined;
    navigation.navigate('SpeciesSearch', { isSpeciesChange: true, photoFileName });
  }

  return (
    <SelectField
      label={t('species.label')}
      valueText={[...names].join(' · ') || t('species.unknown')}
      icon="magnify"
      onPress={openSearch}
    />
  );
}
