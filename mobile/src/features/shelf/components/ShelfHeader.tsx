import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DeviceSettings } from '../../../data/deviceSettings.repository';
import { useAsyncAction } from '../../../shared/hooks';
import { Button, Header, IconButton, SearchField, Segments, Sheet } from '../../../shared/ui';
import {
  selectDeviceSettings,
  updateDeviceSettings,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

const VIEWS = [
  { value: 'shelf', icon: 'bookshelf' },
  { value: 'gallery', icon: 'view-grid-outline' },
  { value: 'list', icon: 'format-list-bulleted' },
] as const;
const GROUPINGS = ['room', 'collection', 'none'] as const;

interface ShelfHeaderProps {
  plantCount: number;
  /** Null while the search field is closed. */
  query: string | null;
  onQueryChange: (query: string | null) => void;
}

export function ShelfHeader({ plantCount, query, onQueryChange }: ShelfHeaderProps) {
  const { t } = useTranslation('shelf');
  const dispatch = useAppDispatch();
  const { shelfView, shelfGrouping } = useAppSelector(selectDeviceSettings);
  const [isGroupingOpen, setIsGroupingOpen] = useState(false);
  const [saveSettings] = useAsyncAction((changes: Partial<DeviceSettings>) =>
    dispatch(updateDeviceSettings(changes)),
  );

  function openGrouping() {
    Keyboard.dismiss();
    setIsGroupingOpen(true);
  }

  function selectGrouping(grouping: DeviceSettings['shelfGrouping']) {
    setIsGroupingOpen(false);
    saveSettings({ shelfGrouping: grouping });
  }

  const groupingSummary = t(`grouping.summary.${shelfGrouping}`);
  const actions = (
    <>
      {query === null ? (
        <IconButton icon="magnify" label={t('search.open')} onPress={() => onQueryChange('')} />
      ) : (
        <IconButton
          icon="magnify-close"
          label={t('search.close')}
          onPress={() => onQueryChange(null)}
        />
      )}
      <Button
        isCompact
        variant="tonal"
        color="text"
        title={groupingSummary}
        label={t('grouping.button', { summary: groupingSummary })}
        onPress={openGrouping}
      />
    </>
  );

  return (
    <Header title={t('title')} subtitle={t('plantCount', { count: plantCount })} actions={actions}>
      {query !== null && (
        <SearchField autoFocus label={t('search.field')} value={query} onChange={onQueryChange} />
      )}
      <Segments
        label={t('view.title')}
        options={VIEWS.map(view => ({ ...view, title: t(`view.${view.value}`) }))}
        value={shelfView}
        onChange={view => saveSettings({ shelfView: view })}
      />
      <Sheet
        title={t('grouping.title')}
        isOpen={isGroupingOpen}
        onClose={() => setIsGroupingOpen(false)}
      >
        <Segments
          label={t('grouping.title')}
          options={GROUPINGS.map(value => ({ value, title: t(`grouping.${value}`) }))}
          value={shelfGrouping}
          onChange={selectGrouping}
        />
      </Sheet>
    </Header>
  );
}
