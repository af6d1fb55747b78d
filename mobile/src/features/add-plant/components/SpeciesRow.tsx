import { createCatalogProfile, type SpeciesMatch, type SpeciesProfile } from '@sunsill/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../../shared/theme';
import { Column, Row, Text, Tile, Touchable } from '../../../shared/ui';
import { describePetSafety, PetSafetyBadge } from '../../species';
import { SpeciesThumbnail } from './SpeciesThumbnail';

interface SpeciesRowProps extends SpeciesMatch {
  /** Adds the sentence on how to recognize the species. */
  isNameShared: boolean;
  onSelect: (profile: SpeciesProfile) => void;
}

export const SpeciesRow = memo(function SpeciesRow({
  species,
  matchedName,
  isNameShared,
  onSelect,
}: SpeciesRowProps) {
  const { t } = useTranslation('addPlant');
  const profile = createCatalogProfile(species);
  const names = [species.commonNames[0], species.scientificName];
  const alias = names.includes(matchedName)
    ? undefined
    : t('search.alsoCalled', { name: matchedName });
  const note = isNameShared ? species.description : alias;
  return (
    <Touchable
      label={[...names, describePetSafety(profile).title].join(', ')}
      accessibilityHint={note}
      onPress={() => onSelect(profile)}
      style={styles.row}
    >
      <Tile style={styles.tile}>
        <SpeciesThumbnail profile={profile} size={68} />
        <Column fill gap="xs">
          <Column>
            <Text variant="strong">{species.commonNames[0]}</Text>
            <Text variant="italic" color="textSecondary">
              {species.scientificName}
            </Text>
          </Column>
          {note !== undefined && <Text variant="detail">{note}</Text>}
          <Row>
            <PetSafetyBadge plant={profile} />
          </Row>
        </Column>
      </Tile>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
  tile: {
    alignItems: 'center',
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
});
