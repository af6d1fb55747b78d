import { zodResolver } from '@hookform/resolvers/zod';
import type { JournalEntry, Plant } from '@sunsill/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction, useDiscardGuard } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Button,
  Header,
  IconButton,
  Screen,
  ScrollContent,
  useConfirmDeletion,
} from '../../../shared/ui';
import { selectToday, useAppDispatch, useAppSelector } from '../../../store';
import { selectIsImportingPhoto } from '../../photos';
import { addJournalEntry, deleteJournalEntry, updateJournalEntry } from '../journal.thunks';
import { createJournalDraftSchema, type JournalDraft } from '../journalDraft.schema';
import { EntryFields } from './EntryFields';

interface EntryFormProps {
  plant: Plant;
  /** Null for a new entry. */
  entry: JournalEntry | null;
}

function createDraft({ kind, occurredOn, note, photoFileName }: JournalEntry): JournalDraft {
  return { kind, occurredOn, note: note ?? '', photoFileName };
}

export function EntryForm({ plant, entry }: EntryFormProps) {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirmDeletion = useConfirmDeletion();
  const today = useAppSelector(selectToday);
  const isImportingPhoto = useAppSelector(selectIsImportingPhoto);
  const { control, formState, handleSubmit } = useForm<JournalDraft>({
    resolver: zodResolver(createJournalDraftSchema(today)),
    defaultValues: { kind: 'new_leaf', occurredOn: today, note: '', photoFileName: null },
    // If a sync changes the entry, only the fields that the user has not edited follow it.
    values: entry ? createDraft(entry) : undefined,
    resetOptions: { keepDirtyValues: true },
  });
  const markSaved = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);

  function closeForm() {
    markSaved();
    navigation.goBack();
  }

  const [saveEntry, isSaving] = useAsyncAction(
    handleSubmit(async draft => {
      await dispatch(
        entry ? updateJournalEntry(entry.id, draft) : addJournalEntry(plant.id, draft),
      );
      closeForm();
    }),
  );

  const [deleteEntry] = useAsyncAction(async (entryId: string) => {
    const isConfirmed = await confirmDeletion(t('delete.title'), t('delete.message'));
    if (!isConfirmed) return;
    await dispatch(deleteJournalEntry(entryId));
    closeForm();
  }, t('delete.failed'));

  const deleteButton = entry && (
    <IconButton
      icon="trash-can-outline"
      color="alert"
      label={t('delete.button')}
      onPress={() => deleteEntry(entry.id)}
    />
  );
  const title = t(entry ? 'form.editTitle' : 'form.addTitle');

  return (
    <Screen
      header={
        <Header hasBackButton title={title} subtitle={plant.nickname} actions={deleteButton} />
      }
      footer={
        <Button
          title={t('common:save')}
          isLoading={isSaving || isImportingPhoto}
          onPress={saveEntry}
        />
      }
    >
      <ScrollContent>
        <EntryFields control={control} today={today} />
      </ScrollContent>
    </Screen>
  );
}
