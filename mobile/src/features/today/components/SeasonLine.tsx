import type { SeasonSummary } from '@sunsill/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDay } from '../../../i18n/formatDay';
import { spacing } from '../../../shared/theme';
import { IconCircle, Row, Text } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectSeasonSummary } from '../../care';
import { SEASON_ICONS } from '../../schedules';

const NO_BREAK_SPACE = '\u00A0';

function getMessageKey({ season, hasSeasonalWatering, hasSeasonalFeeding }: SeasonSummary) {
  if (hasSeasonalWatering && hasSeasonalFeeding) return `season.${season}.both` as const;
  if (hasSeasonalWatering) return `season.${season}.water` as const;
  return hasSeasonalFeeding ? (`season.${season}.feed` as const) : null;
}

/** Renders nothing if no task depends on the season. */
export const SeasonLine = memo(function SeasonLine() {
  const { t } = useTranslation('today');
  const summary = useAppSelector(selectSeasonSummary);
  const messageKey = getMessageKey(summary);
  if (messageKey === null) return null;

  const day = formatDay(summary.nextSeasonOn, 'dayMonth').replace(' ', NO_BREAK_SPACE);
  return (
    <Row gap="sm" style={styles.line}>
      <IconCircle name={SEASON_ICONS[summary.season]} size={32} />
      <Text variant="label" color="textSecondary" style={styles.message}>
        {t(messageKey, { day })}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({ line: { paddingHorizontal: spacing.xs }, message: { flex: 1 } });
