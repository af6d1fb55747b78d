import {
  addDays,
  type CareCompletion,
  type CareTask,
  type Day,
  getSeasonInterval,
  listSeasonIntervals,
  type Schedule,
  type ScheduleUsage,
  type Season,
} from '@sunsill/core';

import { i18n } from '../../i18n';
import { formatDayCompact } from '../../i18n/formatDay';

const t = i18n.getFixedT(null, 'schedules');

/** "Water every 7 days" */
export function formatRule(rule: Pick<Schedule, 'type' | 'baseIntervalDays'>): string {
  const every = t('every', { count: rule.baseIntervalDays });
  return t('rule', { type: t(`type.${rule.type}`), every });
}

/** "Every 11 days in winter", "Every 7 days all year", "Rests in winter" or "Paused" */
export function formatCurrentInterval(schedule: Schedule, currentSeason: Season): string {
  if (!schedule.active) return t('status.paused');
  const season = t(`inlineSeason.${currentSeason}`);
  const { intervalDays } = getSeasonInterval(schedule, currentSeason);
  if (intervalDays === null) return t('list.suspended', { season });

  const isFixed = listSeasonIntervals(schedule).every(other => other.intervalDays === intervalDays);
  return t(isFixed ? 'list.fixedInterval' : 'list.seasonInterval', { count: intervalDays, season });
}

/** "8 plants" or "8 plants · 2 overridden" */
export function formatUsage({ governedCount, overriddenCount }: ScheduleUsage): string {
  const governed = t('list.governed', { count: governedCount });
  return overriddenCount > 0 ? t('list.overridden', { governed, overriddenCount }) : governed;
}

/** "3 days overdue", "Due today", "Due tomorrow" or "Due 26 January" */
export function formatDueDay({ dueOn, overdueDayCount }: CareTask, today: Day): string {
  if (overdueDayCount > 0) return t('due.overdue', { count: overdueDayCount });
  if (dueOn === today) return t('due.today');
  if (dueOn === addDays(today, 1)) return t('due.tomorrow');
  return t('due.later', { day: formatDayCompact(dueOn, today) });
}

/** "Every 7 days × 1.6 for winter = 11", with the cause in front if another rule set the due day. */
export function formatDueReason(task: CareTask): string {
  const { factor, intervalDays } = task;
  const every = t('every', { count: task.baseIntervalDays });
  const season = t(`inlineSeason.${task.season}`);
  const interval =
    factor === 1 ? every : t('reason.scaled', { every, factor, season, intervalDays });
  const reason = t(`reason.${task.dueReason}`, { every, interval });
  return reason.charAt(0).toUpperCase() + reason.slice(1);
}

/** "Watered" or "Skipped watering" */
export function formatCompletion({ action, type }: CareCompletion): string {
  if (action === 'done') return t(`history.done.${type}`);
  return t('history.skipped', { activity: t(`activity.${type}`) });
}

/** "Today", "Yesterday" or "4 January" */
export function formatPastDay(day: Day, today: Day): string {
  if (day === today) return t('today');
  return day === addDays(today, -1) ? t('yesterday') : formatDayCompact(day, today);
}
