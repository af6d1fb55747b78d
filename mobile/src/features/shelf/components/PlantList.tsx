import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayoutWidth } from '../../../shared/hooks';
import { Column, EmptyState, IconCircle, useContentPadding } from '../../../shared/ui';
import { selectDeviceSettings, useAppSelector } from '../../../store';
import { type PlantRow, splitIntoRows } from '../plantRows';
import { selectPlantSections } from '../shelf.selectors';
import { CompactRow } from './CompactRow';
import { GalleryRow } from './GalleryRow';
import { ShelfRow } from './ShelfRow';

const VIEW_LAYOUTS = {
  shelf: { RowComponent: ShelfRow, minColumnCount: 3, maxColumnWidth: 150 },
  gallery: { RowComponent: GalleryRow, minColumnCount: 2, maxColumnWidth: 240 },
  list: { RowComponent: CompactRow, minColumnCount: 1, maxColumnWidth: Infinity },
};

export const PlantList = memo(function PlantList({ query }: { query: string }) {
  const { t } = useTranslation('shelf');
  const { shelfView, shelfGrouping } = useAppSelector(selectDeviceSettings);
  const sections = useAppSelector(state => selectPlantSections(state, query));
  const padding = useContentPadding({ hasFloatingButton: true });
  const [listWidth, handleLayout] = useLayoutWidth();
  const listRef = useRef<FlashListRef<PlantRow>>(null);

  const { RowComponent, minColumnCount, maxColumnWidth } = VIEW_LAYOUTS[shelfView];
  const rowWidth = listWidth - 2 * padding.paddingHorizontal;
  const columnCount = Math.max(minColumnCount, Math.ceil(rowWidth / maxColumnWidth));
  const rows = useMemo(() => splitIntoRows(sections, columnCount), [sections, columnCount]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, shelfGrouping]);

  /** The ungrouped section needs a heading only to separate it from preceding groups. */
  function getTitle({ section, sectionIndex, isFirst }: PlantRow): string | undefined {
    if (!isFirst || shelfGrouping === 'none') return undefined;
    if (section.group) return section.group.name;
    return sectionIndex > 0 ? t(`ungrouped.${shelfGrouping}`) : undefined;
  }

  return (
    <Column fill onLayout={handleLayout}>
      {listWidth > 0 && (
        <FlashList
          key={shelfView}
          ref={listRef}
          data={rows}
          keyExtractor={row => row.key}
          renderItem={({ item }) => (
            <RowComponent
              row={item}
              title={getTitle(item)}
              width={rowWidth}
              columnCount={columnCount}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              image={<IconCircle name="magnify" size={64} />}
              title={t('noMatch.title')}
              message={t('noMatch.message')}
            />
          }
          contentContainerStyle={padding}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Column>
  );
});
