import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../../shared/navigation';
import { SelectField, Text } from '../../../shared/ui';
import type { PlantFormValues } from '../plantForm.schema';

export function SpeciesField() {
  const { t } = useTranslation('plantForm');
  const navigation = useAppNavigation();
  const plant = useWatch<PlantFormValues, 'plant'>({ name: 'plant' });
  const scientificName = plant.scientificName !== plant.commonName && (
    <Text variant="italic" color="textSecondary" align="right" style={styles.scientificName}>
      {plant.scientificName}
    </Text>
  );

  function openSearch() {
    const photoFileName = plant.photoFileName ?? undefined;
    navigation.navigate('SpeciesSearch', { isSpeciesChange: true, photoFileName });
  }

  return (
    <SelectField
      label={t('species.label')}
      accessory={scientificName}
      valueText={plant.commonName ?? t('species.unknown')}
      icon="magnify"
      onPress={openSearch}
    />
  );
}

const styles = StyleSheet.create({ scientificName: { maxWidth: '65%' } });
