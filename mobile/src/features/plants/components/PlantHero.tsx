import type { Plant } from '@sunsill/core';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Column, Row, Text } from '../../../shared/ui';
import { describeTrait, PetSafetyBadge } from '../../species';
import { PlantScene } from './PlantScene';

/** Falls back to the plant type when the species is unknown. */
function getSubtitle({ commonName, nickname, plantType, scientificName }: Plant): string | null {
  const showsType = scientificName === null && plantType !== 'other';
  const subtitle = commonName ?? (showsType ? describeTrait('plantType', plantType).title : null);
  return subtitle === nickname ? null : subtitle;
}

export function PlantHero({ plant }: { plant: Plant }) {
  const subtitle = getSubtitle(plant);
  return (
    <Column style={styles.hero}>
      <PlantScene plant={plant} />
      <Text variant="display" align="center">
        {plant.nickname}
      </Text>
      {subtitle !== null && <Text align="center">{subtitle}</Text>}
      {plant.scientificName !== null && (
        <Text variant="italic" color="textSecondary" align="center">
          {plant.scientificName}
        </Text>
      )}
      <Row justify="center" style={styles.badge}>
        <PetSafetyBadge plant={plant} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: spacing.xs },
  badge: { paddingTop: spacing.sm },
});
