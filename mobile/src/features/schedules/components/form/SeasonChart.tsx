import { type CareType, type SeasonInterval, SEASONS } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createTint, radius, spacing, useColors } from '../../../../shared/theme';
import { Column, Icon, Row, Text } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { selectSeason } from '../../../care';
import { SEASON_ICONS } from '../../careIcons';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;

interface SeasonChartProps {
  type: CareType;
  /** Empty while the base interval is invalid. */
  intervals: SeasonInterval[];
}

/** One bar per season, proportional to its interval. The current season's bar is filled. */
export function SeasonChart({ type, intervals }: SeasonChartProps) {
  const { t } = useTranslation('schedules');
  const color = useColors()[type];
  const currentSeason = useAppSelector(selectSeason);
  const maxIntervalDays = Math.max(1, ...intervals.map(({ intervalDays }) => intervalDays ?? 0));

  function formatInterval(interval: SeasonInterval | undefined) {
    if (!interval) return t('chart.unknown');
    if (interval.intervalDays === null) return t('chart.suspended');
    return t('chart.days', { count: interval.intervalDays });
  }

  return (
    <Row gap="sm" align="stretch">
      {SEASONS.map(season => {
        const interval = intervals.find(candidate => candidate.season === season);
        const intervalDays = interval?.intervalDays ?? 0;
        const intervalText = formatInterval(interval);
        const seasonName = t(`season.${season}`);
        const isCurrent = season === currentSeason;
        const barStyle = {
          backgroundColor: isCurrent ? color : createTint(color),
          height: Math.max((MAX_BAR_HEIGHT * intervalDays) / maxIntervalDays, MIN_BAR_HEIGHT),
        };
        return (
          <Column
            key={season}
            fill
            gap="xs"
            justify="flex-end"
            accessible
            role="img"
            aria-label={t('chart.barLabel', { season: seasonName, interval: intervalText })}
            style={styles.column}
          >
            <Text variant="label" color={type} align="center" maxFontSizeMultiplier={1.2}>
              {intervalText}
            </Text>
            <View style={[styles.bar, barStyle]}>
              {intervalDays > 0 && (
                <Icon name={SEASON_ICONS[season]} color={isCurrent ? 'onAccent' : type} />
              )}
            </View>
            <Text
              variant="caption"
              color={isCurrent ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {seasonName}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Reserves the full height, so that the form does not jump while the interval is invalid.
  column: { minHeight: MAX_BAR_HEIGHT + 48 },
  bar: {
    alignItems: 'center',
    borderRadius: radius.sm,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
  },
});
