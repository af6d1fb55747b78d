import {
  createPhotoProfile,
  type IdentifyResult,
  LOW_CONFIDENCE_THRESHOLD,
  type SpeciesProfile,
} from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../../shared/theme';
import { Column, Row, Text } from '../../../shared/ui';
import { StoredPhoto } from '../../photos';
import { SuggestionCard } from './SuggestionCard';

interface SuggestionListProps {
  result: IdentifyResult;
  photoFileName: string;
  onSelect: (profile: SpeciesProfile) => void;
}

export function SuggestionList({ result, photoFileName, onSelect }: SuggestionListProps) {
  const { t } = useTranslation('addPlant');
  const isUncertain = result.suggestions.every(
    ({ confidence }) => confidence < LOW_CONFIDENCE_THRESHOLD,
  );
  return (
    <>
      <Row gap="md">
        <StoredPhoto
          fileName={photoFileName}
          resolution="thumbnail"
          label={t('yourPhoto')}
          style={styles.photo}
        />
        <Column fill gap="xxs">
          <Text role="heading" variant="heading">
            {t('results.title', { count: result.suggestions.length })}
          </Text>
          <Text color="textSecondary">
            {t(isUncertain ? 'results.uncertainMessage' : 'results.message')}
          </Text>
        </Column>
      </Row>
      {result.suggestions.map((suggestion, index) => (
        <SuggestionCard
          key={suggestion.speciesId}
          suggestion={suggestion}
          profile={createPhotoProfile(suggestion, result.toxicLookalikeId)}
          isBestMatch={index === 0}
          photoFileName={photoFileName}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: radius.card, height: 104, width: 104 } });
