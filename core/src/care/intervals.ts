import {
  type Day,
  getLatestDay,
  getSpringStart,
  type Hemisphere,
  type Season,
  SEASONS,
} from '../calendar';
import { type CareType, MIN_INTERVAL_DAYS, type Schedule } from '../records';

export type IntervalRule = Pick<Schedule, 'type' | 'baseIntervalDays' | 'seasonal'>;

export interface SeasonInterval {
  season: Season;
  factor: number;
  /** Null while the schedule is suspended for the season. */
  intervalDays: number | null;
}

const SEASON_FACTORS: Record<CareType, Record<Season, number>> = {
  water: { spring: 1, summer: 0.8, autumn: 1.25, winter: 1.6 },
  // Feeding is suspended in winter, so that factor applies only after a manually logged feed.
  feed: { spring: 1, summer: 1, autumn: 2, winter: 1 },
  rotate: { spring: 1, summer: 1, autumn: 1, winter: 1 },
};

export function dependsOnSeason(rule: IntervalRule): boolean {
  return rule.seasonal && rule.type !== 'rotate';
}

export function isSuspendedInWinter(rule: IntervalRule): boolean {
  return rule.seasonal && rule.type === 'feed';
}

export function getSeasonFactor(rule: IntervalRule, season: Season): number {
  return rule.seasonal ? SEASON_FACTORS[rule.type][season] : 1;
}

/** Returns the number of days from care given in `season` to the next occurrence. */
export function getIntervalDays(rule: IntervalRule, season: Season): number {
  const intervalDays = Math.round(rule.baseIntervalDays * getSeasonFactor(rule, season));
  return Math.max(MIN_INTERVAL_DAYS, intervalDays);
}

export function getSeasonInterval(rule: IntervalRule, season: Season): SeasonInterval {
  const isSuspended = season === 'winter' && isSuspendedInWinter(rule);
  return {
    season,
    factor: getSeasonFactor(rule, season),
    intervalDays: isSuspended ? null : getIntervalDays(rule, season),
  };
}

export function listSeasonIntervals(rule: IntervalRule): SeasonInterval[] {
  return SEASONS.map(season => getSeasonInterval(rule, season));
}

/** Moves a seasonal feed to spring if `dueOn` is in winter or a winter has started since. */
export function deferPastWinter(
  rule: IntervalRule,
  dueOn: Day,
  today: Day,
  hemisphere: Hemisphere,
): Day {
  if (!isSuspendedInWinter(rule)) return dueOn;
  return getLatestDay(dueOn, getSpringStart(getLatestDay(dueOn, today), hemisphere));
}
