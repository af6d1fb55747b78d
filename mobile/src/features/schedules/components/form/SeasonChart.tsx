import { type CareType, type Season, type SeasonInterval, SEASONS } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createTint, radius, spacing, useColors } from '../../../../shared/theme';
import { Icon, Row, Text } from '../../../../shared/ui';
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

function SeasonBar({ type, intervals, season }: SeasonChartProps & { season: Season }) {
  const { t } = useTranslation('schedules');
  const color = useColors()[type];
  const isCurrent = useAppSelector(selectSeason) === season;
  const interval = intervals.find(candidate => candidate.season === season);
  const dayCount = interval?.intervalDays ?? 0;
  const maxDayCount = Math.max(1, ...intervals.map(({ intervalDays }) => intervalDays ?? 0));

  function formatInterval() {
    if (!interval) return t('chart.unknown');
    return dayCount > 0 ? t('chart.days', { count: dayCount }) : t('chart.suspended');
  }

  const seasonName = t(`season.${season}`);
  const intervalText = formatInterval();
  const barStyle = {
    backgroundColor: isCurrent ? color : createTint(color),
    height: Math.max((MAX_BAR_HEIGHT * dayCount) / maxDayCount, MIN_BAR_HEIGHT),
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.barLabel', { season: seasonName, interval: intervalText })}
      style={styles.column}
    >
      <Text variant="label" color={type} align="center" maxFontSizeMultiplier={1.2}>
        {intervalText}
      </Text>
      <View style={[styles.bar, barStyle]}>
        {dayCount > 0 && <Icon name={SEASON_ICONS[season]} color={isCurrent ? 'onAccent' : type} />}
      </View>
      <Text
        variant="caption"
        color={isCurrent ? 'text' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {seasonName}
      </Text>
    </View>
  );
}

/** One bar per season, proportional to its interval. The current season's bar is filled. */
export function SeasonChart(props: SeasonChartProps) {
  return (
    <Row gap="sm" align="stretch">
      {SEASONS.map(season => (
        <SeasonBar key={season} season={season} {...props} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Reserves the full height, so that the form does not jump while the interval is invalid.
  column: { flex: 1, gap: spacing.xs, justifyContent: 'flex-end', minHeight: MAX_BAR_HEIGHT + 48 },
  bar: {
    alignItems: 'center',
    borderRadius: radius.sm,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
  },
});
