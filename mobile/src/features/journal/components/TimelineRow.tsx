import type { JournalEntry } from '@sunsill/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../../i18n/formatDay';
import { useAppNavigation } from '../../../shared/navigation';
import { radius, spacing, useColors } from '../../../shared/theme';
import { Column, IconButton, IconCircle, Row, Text, Tile, Touchable } from '../../../shared/ui';
import { StoredPhoto } from '../../photos';
import { JOURNAL_KIND_ICONS } from '../journal.constants';

interface TimelineRowProps {
  entry: JournalEntry;
  isFirst: boolean;
  isLast: boolean;
}

export const TimelineRow = memo(function TimelineRow({ entry, isFirst, isLast }: TimelineRowProps) {
  const { t } = useTranslation('journal');
  const navigation = useAppNavigation();
  const lineColor = { backgroundColor: useColors().border };
  const { id: entryId, plantId, note, photoFileName: fileName } = entry;
  const kind = t(`kinds.${entry.kind}`);
  const date = formatDay(entry.occurredOn, 'dayMonthYear');

  return (
    <Row gap="sm" align="stretch">
      <Column align="center">
        <View style={[styles.upperLine, !isFirst && lineColor]} />
        <IconCircle {...JOURNAL_KIND_ICONS[entry.kind]} />
        <View style={[styles.lowerLine, !isLast && lineColor]} />
      </Column>
      <Tile style={styles.tile}>
        <Row>
          <Column fill>
            <Text variant="strong">{kind}</Text>
            <Text variant="detail" color="textSecondary">
              {date}
            </Text>
          </Column>
          <IconButton
            icon="pencil-outline"
            variant="plain"
            color="textSecondary"
            label={t('timeline.edit', { kind, date })}
            onPress={() => navigation.navigate('JournalEntry', { plantId, entryId })}
          />
        </Row>
        {note !== null && <Text>{note}</Text>}
        {fileName !== null && (
          <Touchable
            label={t('timeline.openPhoto', { kind, date })}
            onPress={() => navigation.navigate('JournalPhotos', { plantId, fileName })}
          >
            <StoredPhoto fileName={fileName} resolution="thumbnail" style={styles.photo} />
          </Touchable>
        )}
      </Tile>
    </Row>
  );
});

const styles = StyleSheet.create({
  upperLine: { height: spacing.lg, width: 2 },
  lowerLine: { flex: 1, width: 2 },
  tile: {
    borderRadius: radius.card,
    flex: 1,
    gap: spacing.sm,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  photo: { aspectRatio: 4 / 3, borderRadius: radius.sm, width: '100%' },
});
