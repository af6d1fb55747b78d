import { createTypeProfile, PLANT_TYPES } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../../shared/navigation';
import { radius, spacing } from '../../../shared/theme';
import { Header, Row, Screen, ScrollContent, Text, Tile, Touchable } from '../../../shared/ui';
import { describeTrait } from '../../species';
import { SpeciesThumbnail } from '../components/SpeciesThumbnail';
import { useSpeciesSelection } from '../hooks/useSpeciesSelection';

export function PlantTypePickerScreen({ route }: ScreenProps<'PlantTypePicker'>) {
  const { t } = useTranslation('addPlant');
  const { commonName } = route.params;
  const selectProfile = useSpeciesSelection(route.params);
  return (
    <Screen header={<Header title={t('pickType')} hasBackButton />}>
      <ScrollContent>
        <Text color="textSecondary" align="center">
          {commonName === undefined
            ? t('typePicker.message')
            : t('typePicker.messageWithName', { name: commonName })}
        </Text>
        <Row wrap gap="md" align="stretch">
          {PLANT_TYPES.map(plantType => {
            const profile = createTypeProfile(plantType, commonName);
            const { title, description } = describeTrait('plantType', plantType);
            return (
              <Touchable
                key={plantType}
                label={title}
                accessibilityHint={description}
                onPress={() => selectProfile(profile)}
                style={styles.option}
              >
                <Tile style={styles.tile}>
                  <SpeciesThumbnail profile={profile} size={96} />
                  <Text variant="heading" align="center" style={styles.title}>
                    {title}
                  </Text>
                  <Text variant="detail" color="textSecondary" align="center">
                    {description}
                  </Text>
                </Tile>
              </Touchable>
            );
          })}
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { flexBasis: '40%', flexGrow: 1 },
  tile: {
    alignItems: 'center',
    borderRadius: radius.card,
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  title: { marginTop: spacing.sm },
});
