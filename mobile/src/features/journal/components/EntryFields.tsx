import type { Day } from '@sunsill/core';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, DateTimeField, Tile } from '../../../shared/ui';
import type { JournalDraft } from '../journalDraft.schema';
import { EntryPhotoField } from './EntryPhotoField';
import { KindField } from './KindField';
import { NoteField } from './NoteField';

export function EntryFields({ control, today }: { control: Control<JournalDraft>; today: Day }) {
  const { t } = useTranslation('journal');
  const occurredOn = useController({ control, name: 'occurredOn' });
  return (
    <Tile>
      <Column gap="lg">
        <KindField control={control} />
        <DateTimeField
          mode="date"
          label={t('form.date')}
          error={occurredOn.fieldState.error && t('form.futureDate')}
          maxDay={today}
          value={occurredOn.field.value}
          onChange={occurredOn.field.onChange}
        />
        <NoteField control={control} />
        <EntryPhotoField control={control} />
      </Column>
    </Tile>
  );
}
