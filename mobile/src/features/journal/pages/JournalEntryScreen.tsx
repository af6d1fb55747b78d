import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { readJournalEntry } from '../../../data/journal.repository';
import type { Database } from '../../../platform/Database';
import type { ScreenProps } from '../../../shared/navigation';
import { Banner, Header, Screen, ScrollContent } from '../../../shared/ui';
import { selectRecord, useAppSelector, useDatabaseQuery } from '../../../store';
import { EntryForm } from '../components/EntryForm';
import { JournalErrorBanner } from '../components/JournalErrorBanner';

export function JournalEntryScreen({ route }: ScreenProps<'JournalEntry'>) {
  const { plantId, entryId } = route.params;
  const { t } = useTranslation('journal');
  const plant = useAppSelector(state => selectRecord(state, 'plant', plantId));
  const readEntry = useCallback(
    async (database: Database) => (entryId ? readJournalEntry(database, entryId) : null),
    [entryId],
  );
  const { data: entry, hasFailed } = useDatabaseQuery('journalEntry', readEntry);

  if (plant && entryId === undefined) return <EntryForm plant={plant} entry={null} />;
  if (plant && entry) return <EntryForm plant={plant} entry={entry} />;

  const isDeleted = !plant || entry === null;
  return (
    <Screen header={<Header hasBackButton title={t('timeline.title')} />}>
      <ScrollContent>
        {hasFailed && <JournalErrorBanner />}
        {isDeleted && (
          <Banner icon="trash-can-outline" message={t(plant ? 'entryDeleted' : 'plantDeleted')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
