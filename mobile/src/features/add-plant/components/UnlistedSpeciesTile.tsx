import { countCharacters, plantSchema, SPECIES_NAME_MAX_LENGTH } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { Button, SectionTile, Text } from '../../../shared/ui';

interface UnlistedSpeciesTileProps {
  query: string;
  hasMatches: boolean;
  /** Receives the typed name, unless the user continues without one. */
  onPickType: (commonName?: string) => void;
}

export function UnlistedSpeciesTile({ query, hasMatches, onPickType }: UnlistedSpeciesTileProps) {
  const { t } = useTranslation('addPlant');
  const typedName = plantSchema.shape.commonName.safeParse(query).data;
  const isTooLong = countCharacters(query) > SPECIES_NAME_MAX_LENGTH;
  return (
    <SectionTile title={t(hasMatches ? 'search.notListed' : 'search.noMatches')}>
      <Text color="textSecondary">
        {isTooLong
          ? t('search.nameTooLong', { max: SPECIES_NAME_MAX_LENGTH })
          : t('search.unlistedMessage')}
      </Text>
      {typedName ? (
        <Button
          variant={hasMatches ? 'tonal' : 'filled'}
          title={t('search.useTypedName', { name: typedName })}
          onPress={() => onPickType(typedName)}
        />
      ) : null}
      <Button variant="tonal" title={t('pickType')} onPress={onPickType} />
    </SectionTile>
  );
}
