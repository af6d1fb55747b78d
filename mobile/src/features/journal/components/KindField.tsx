import { JOURNAL_KINDS } from '@sunsill/core';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing, useColors } from '../../../shared/theme';
import { Field, Icon, Row, Text, Touchable } from '../../../shared/ui';
import { JOURNAL_KIND_ICONS } from '../journal.constants';
import type { JournalDraft } from '../journalDraft.schema';

export function KindField({ control }: { control: Control<JournalDraft> }) {
  const { t } = useTranslation('journal');
  const colors = useColors();
  const { field } = useController({ control, name: 'kind' });
  return (
    <Field label={t('form.kind')}>
      <Row wrap gap="sm" align="stretch" role="radiogroup" aria-label={t('form.kind')}>
        {JOURNAL_KINDS.map(kind => {
          const isSelected = kind === field.value;
          const icon = JOURNAL_KIND_ICONS[kind];
          return (
            <Touchable
              key={kind}
              label={t(`kinds.${kind}`)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(kind)}
              style={[
                styles.option,
                { backgroundColor: colors[isSelected ? 'action' : 'control'] },
              ]}
            >
              <Icon name={icon.name} size={24} color={isSelected ? 'onAccent' : icon.color} />
              <Text variant="label" align="center" color={isSelected ? 'onAccent' : 'text'}>
                {t(`kinds.${kind}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexGrow: 1,
    gap: spacing.xxs,
    // Three per line, or fewer when large text needs the width.
    minWidth: '30%',
    padding: spacing.sm,
  },
});
