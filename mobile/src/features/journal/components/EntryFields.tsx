import { type Day, JOURNAL_KINDS } from '@sunsill/core';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Column, DateTimeField, Field, Tile } from '../../../shared/ui';
import { JOURNAL_KIND_ICONS } from '../journal.constants';
import type { JournalDraft } from '../journalDraft.schema';
import { EntryPhotoField } from './EntryPhotoField';
import { NoteField } from './NoteField';

export function EntryFields({ control, today }: { control: Control<JournalDraft>; today: Day }) {
  const { t } = useTranslation('journal');
  const kind = useController({ control, name: 'kind' });
  const occurredOn = useController({ control, name: 'occurredOn' });
  const kindOptions = JOURNAL_KINDS.map(value => ({
    value,
    title: t(`kinds.${value}`),
    icon: JOURNAL_KIND_ICONS[value].name,
  }));

  return (
    <Tile>
      <Column gap="lg">
        <Field label={t('form.kind')}>
          <ChipGroup
            label={t('form.kind')}
            options={kindOptions}
            value={kind.field.value}
            onChange={kind.field.onChange}
          />
        </Field>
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
