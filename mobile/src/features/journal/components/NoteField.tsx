import { countCharacters, JOURNAL_NOTE_MAX_LENGTH } from '@sunsill/core';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text, TextField } from '../../../shared/ui';
import type { JournalDraft } from '../journalDraft.schema';

/** Sets no `maxLength`, which would truncate pasted text and count an emoji as several characters. */
export function NoteField({ control }: { control: Control<JournalDraft> }) {
  const { t } = useTranslation('journal');
  const { field } = useController({ control, name: 'note' });
  const length = countCharacters(field.value);
  const excessCount = length - JOURNAL_NOTE_MAX_LENGTH;
  const counter = (
    <Text variant="caption" color={excessCount > 0 ? 'alert' : 'textSecondary'}>
      {t('form.noteCounter', { length, max: JOURNAL_NOTE_MAX_LENGTH })}
    </Text>
  );
  return (
    <TextField
      ref={field.ref}
      multiline
      label={t('form.note')}
      placeholder={t('form.notePlaceholder')}
      accessory={counter}
      error={excessCount > 0 ? t('form.noteTooLong', { count: excessCount }) : undefined}
      value={field.value}
      onChangeText={field.onChange}
    />
  );
}
