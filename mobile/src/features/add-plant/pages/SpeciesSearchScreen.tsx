import { searchSpecies, SPECIES_CATALOG, type SpeciesMatch } from '@sunsill/core';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import {
  Banner,
  Column,
  Header,
  Screen,
  SearchField,
  SectionHeading,
  useContentPadding,
} from '../../../shared/ui';
import { IdentifyPhotoBanner } from '../components/IdentifyPhotoBanner';
import { SpeciesRow } from '../components/SpeciesRow';
import { UnlistedSpeciesTile } from '../components/UnlistedSpeciesTile';
import { findSharedName } from '../findSharedName';
import { useSpeciesSelection } from '../hooks/useSpeciesSelection';

const POPULAR_SPECIES_COUNT = 20;
const POPULAR_MATCHES = SPECIES_CATALOG.slice(0, POPULAR_SPECIES_COUNT).map(species => ({
  species,
  matchedName: species.commonNames[0],
}));

export function SpeciesSearchScreen({ navigation, route }: ScreenProps<'SpeciesSearch'>) {
  const { t } = useTranslation('addPlant');
  const { photoFileName, isSpeciesChange } = route.params;
  const selectProfile = useSpeciesSelection(route.params);
  const padding = useContentPadding();
  const listRef = useRef<FlatList<SpeciesMatch>>(null);
  const [inputText, setInputText] = useState('');
  const query = inputText.trim();
  const matches = useMemo(() => (query === '' ? POPULAR_MATCHES : searchSpecies(query)), [query]);
  const sharedName = findSharedName(matches);

  function changeInputText(text: string) {
    setInputText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <Header title={t('searchByName')} hasBackButton>
      <SearchField
        autoFocus
        label={t('search.field')}
        value={inputText}
        onChange={changeInputText}
      />
    </Header>
  );
  const listHeader = (query === '' || sharedName !== null) && (
    <Column gap="md" style={styles.listHeader}>
      {query === '' && isSpeciesChange && photoFileName !== undefined && (
        <IdentifyPhotoBanner photoFileName={photoFileName} />
      )}
      {query === '' && <SectionHeading title={t('search.popular')} />}
      {sharedName !== null && (
        <Banner icon="paw" color="feed" message={t('search.sharedName', { name: sharedName })} />
      )}
    </Column>
  );
  return (
    <Screen header={header}>
      <FlatList
        ref={listRef}
        data={matches}
        keyExtractor={({ species }) => species.speciesId}
        renderItem={({ item }) => (
          <SpeciesRow
            {...item}
            isNameShared={item.matchedName === sharedName}
            onSelect={selectProfile}
          />
        )}
        ListHeaderComponent={listHeader || null}
        ListFooterComponent={
          <UnlistedSpeciesTile
            query={query}
            hasMatches={matches.length > 0}
            onPickType={commonName =>
              navigation.navigate('PlantTypePicker', { ...route.params, commonName })
            }
          />
        }
        contentContainerStyle={padding}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Each keystroke replaces the rows, so few are rendered beyond the viewport.
        initialNumToRender={7}
        windowSize={3}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.md } });
