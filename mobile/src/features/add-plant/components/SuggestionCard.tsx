import {
  findPlantSpecies,
  getPetSafetyBasis,
  LOW_CONFIDENCE_THRESHOLD,
  type SpeciesProfile,
  type Suggestion,
} from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Badge, Button, Column, Row, Text, Tile } from '../../../shared/ui';
import { describePetSafety, describeTrait, PetSafetyBadge } from '../../species';
import { ConfidenceRing } from './ConfidenceRing';
import { ReferencePhotoStrip } from './ReferencePhotoStrip';
import { SpeciesThumbnail } from './SpeciesThumbnail';

interface SuggestionCardProps {
  suggestion: Suggestion;
  profile: SpeciesProfile;
  isBestMatch: boolean;
  photoFileName: string;
  onSelect: (profile: SpeciesProfile) => void;
}

export function SuggestionCard({ suggestion, profile, ...props }: SuggestionCardProps) {
  const { t } = useTranslation('addPlant');
  const { commonName, scientificName, confidence } = suggestion;
  const species = findPlantSpecies(profile);
  const selectProfile = () => props.onSelect(profile);
  return (
    <Tile role="article" aria-label={commonName} style={styles.card}>
      <Row gap="md">
        <Column fill>
          {confidence < LOW_CONFIDENCE_THRESHOLD && (
            <Text variant="caption" color="action">
              {t('results.lowConfidence')}
            </Text>
          )}
          <Text role="heading" variant={props.isBestMatch ? 'title' : 'heading'}>
            {commonName}
          </Text>
          <Text variant="italic" color="textSecondary">
            {scientificName}
          </Text>
        </Column>
        <ConfidenceRing confidence={confidence} />
      </Row>
      <ReferencePhotoStrip
        suggestion={suggestion}
        photoFileName={props.photoFileName}
        onSelect={selectProfile}
      />
      {species && (
        <Row gap="md">
          {suggestion.referencePhotoUrls.length === 0 && (
            <SpeciesThumbnail profile={profile} size={84} />
          )}
          <Text style={styles.description}>{species.description}</Text>
        </Row>
      )}
      <Row wrap gap="xs">
        <Badge {...describeTrait('light', profile.light)} />
        <Badge {...describeTrait('watering', profile.watering)} />
        <PetSafetyBadge plant={profile} />
      </Row>
      {getPetSafetyBasis(profile) === 'toxic_lookalike' && (
        <Text variant="label" color="alert">
          {describePetSafety(profile).description}
        </Text>
      )}
      <Button
        variant={props.isBestMatch ? 'filled' : 'tonal'}
        title={t('results.choose')}
        label={t('results.chooseLabel', { name: commonName })}
        onPress={selectProfile}
      />
    </Tile>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, description: { flex: 1 } });
