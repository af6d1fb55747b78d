import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { JournalEntry } from '@sunsill/core';
import { type ReactNode, type Ref, useCallback, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Banner, Button, Column, SectionHeading, useContentPadding } from '../../../shared/ui';
import { useJournalEntries } from '../hooks/useJournalEntries';
import { useNewEntryForm } from '../hooks/useNewEntryForm';
import { JournalErrorBanner } from './JournalErrorBanner';
import { TimelineRow } from './TimelineRow';

/** The distance above the first entry that keeps the heading visible. */
const HEADING_CLEARANCE = 100;

export interface JournalTimelineHandle {
  openEntryForm(): void;
}

interface JournalTimelineProps {
  ref: Ref<JournalTimelineHandle>;
  plantId: string;
  /** Scrolls above the timeline: a virtualized list cannot be nested in a scroll view. */
  children: ReactNode;
}

export function JournalTimeline({ ref, plantId, children }: JournalTimelineProps) {
  const { t } = useTranslation('journal');
  const padding = useContentPadding();
  const { entries, hasFailed, loadNextPage } = useJournalEntries(plantId);
  const listRef = useRef<FlashListRef<JournalEntry>>(null);

  const scrollToTimeline = useCallback(() => {
    const offset = (listRef.current?.getFirstItemOffset() ?? 0) - HEADING_CLEARANCE;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, []);
  const openEntryForm = useNewEntryForm(plantId, scrollToTimeline);
  useImperativeHandle(ref, () => ({ openEntryForm }));

  const addButton = (
    <Button title={t('form.addTitle')} icon="plus" isCompact onPress={openEntryForm} />
  );
  const header = (
    <Column gap="md" style={styles.header}>
      {children}
      <View style={styles.heading}>
        <SectionHeading title={t('timeline.title')} action={addButton} />
      </View>
      {hasFailed && <JournalErrorBanner />}
      {entries?.length === 0 && (
        <Banner
          icon="leaf"
          color="safe"
          title={t('timeline.emptyTitle')}
          message={t('timeline.emptyMessage')}
        />
      )}
    </Column>
  );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item, index }) => (
        <TimelineRow entry={item} isFirst={index === 0} isLast={index + 1 === entries?.length} />
      )}
      ListHeaderComponent={header}
      contentContainerStyle={padding}
      // The default would scroll a new first entry out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  heading: { paddingLeft: spacing.xs, paddingTop: spacing.sm },
});
