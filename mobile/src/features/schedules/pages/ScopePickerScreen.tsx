import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../shared/navigation';
import {
  EmptyState,
  Header,
  Icon,
  IconCircle,
  ListRow,
  Screen,
  SearchField,
  useContentPadding,
} from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { PlantImage } from '../../photos';
import { RowTile } from '../components/RowTile';
import {
  filterScopeOptions,
  type ScopeOption,
  selectScopeOptions,
} from '../scopeOptions.selectors';

const IMAGE_SIZE = 48;

/** Picks the plant or collection of the `ScheduleForm` screen that opened it. */
export function ScopePickerScreen({ navigation, route }: ScreenProps<'ScopePicker'>) {
  const { scopeKind, selectedId } = route.params;
  const { t } = useTranslation('schedules');
  const options = useAppSelector(state => selectScopeOptions(state, scopeKind));
  const [query, setQuery] = useState('');
  const contentPadding = useContentPadding();

  function pickScope(scopeId: string) {
    navigation.popTo('ScheduleForm', { target: { scopeKind, scopeId } }, { merge: true });
  }

  function renderOption({ item: { id, name, detail, plant } }: { item: ScopeOption }) {
    const image = plant ? (
      <PlantImage plant={plant} size={IMAGE_SIZE} />
    ) : (
      <IconCircle name="tag-multiple-outline" size={IMAGE_SIZE} />
    );
    const isSelected = id === selectedId;
    return (
      <RowTile tint={isSelected ? 'action' : undefined}>
        <ListRow
          title={name}
          subtitle={detail}
          leading={image}
          trailing={isSelected && <Icon name="check-bold" color="action" />}
          onPress={() => pickScope(id)}
        />
      </RowTile>
    );
  }

  const emptyKey = options.length > 0 ? 'noMatch' : scopeKind;
  const emptyState = (
    <EmptyState
      image={<IconCircle name="magnify" size={56} />}
      title={t(`picker.${emptyKey}.emptyTitle`)}
      message={t(`picker.${emptyKey}.emptyMessage`)}
    />
  );
  const header = (
    <Header title={t(`picker.${scopeKind}.title`)} hasBackButton>
      <SearchField label={t(`picker.${scopeKind}.search`)} value={query} onChange={setQuery} />
    </Header>
  );
  return (
    <Screen header={header}>
      <FlashList
        data={filterScopeOptions(options, query)}
        renderItem={renderOption}
        keyExtractor={option => option.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={emptyState}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}
