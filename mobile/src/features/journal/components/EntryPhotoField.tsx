import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../../shared/theme';
import { Field, IconButton } from '../../../shared/ui';
import { PhotoSourceButtons, StoredPhoto } from '../../photos';
import type { JournalDraft } from '../journalDraft.schema';

export function EntryPhotoField({ control }: { control: Control<JournalDraft> }) {
  const { t } = useTranslation('journal');
  const { field } = useController({ control, name: 'photoFileName' });
  return (
    <Field label={t('form.photo')}>
      {field.value !== null && (
        <View>
          <StoredPhoto
            fileName={field.value}
            resolution="full"
            label={t('form.chosenPhoto')}
            style={styles.photo}
          />
          <View style={styles.removeButton}>
            <IconButton
              icon="close"
              label={t('form.removePhoto')}
              onPress={() => field.onChange(null)}
            />
          </View>
        </View>
      )}
      <PhotoSourceButtons onPicked={field.onChange} />
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: radius.md, width: '100%' },
  removeButton: { position: 'absolute', right: spacing.sm, top: spacing.sm },
});
