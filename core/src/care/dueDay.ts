import { addDays, countDaysBetween, type Day, getLatestDay } from '../calendar';
import type { CareEvent, Preferences } from '../records';
import { findLatestEventDay } from './careLog';
import type { Coverage } from './coverage';
import { deferPastWinter, dependsOnSeason } from './intervals';

/** The rule that determined `dueOn`. */
export type DueReason = 'first' | 'interval' | 'snoozed' | 'rescheduled' | 'spring';

export interface TaskInput {
  plantId: string;
  coverage: Coverage;
  /** The live events of this plant and type. */
  events: readonly CareEvent[];
  preferences: Preferences;
  today: Day;
}

interface DueDay {
  dueOn: Day;
  dueReason: DueReason;
}

/** Time zones span 26 hours, so a correct clock elsewhere can be two calendar days ahead. */
const MAX_TIME_ZONE_LEAD_DAYS = 2;

/** True for a day stored under a clock set far ahead, which must not hide a task until then. */
function isClockError(storedDay: Day, today: Day): boolean {
  return storedDay > today && countDaysBetween(today, storedDay) > MAX_TIME_ZONE_LEAD_DAYS;
}

function applyLowerBound(due: DueDay, lowerBound: Day | null, dueReason: DueReason): DueDay {
  return lowerBound !== null && lowerBound > due.dueOn ? { dueOn: lowerBound, dueReason } : due;
}

/** Returns the day since which the plant has been under its current schedule and intervals. */
function getRuleStartDay({ coverage, events, preferences, today }: TaskInput): Day {
  const startDay = getLatestDay(
    coverage.coveredOn,
    findLatestEventDay(events, event => event.action === 'reassigned'),
    dependsOnSeason(coverage.schedule) ? preferences.hemisphereChangedOn : null,
  );
  return isClockError(startDay, today) ? today : startDay;
}

export function getDueDay(
  input: TaskInput,
  previousCareOn: Day | null,
  intervalDays: number,
): DueDay {
  const { coverage, events, preferences, today } = input;
  const ruleStartDay = getRuleStartDay(input);
  const snoozedOn = findLatestEventDay(
    events,
    event =>
      event.action === 'snoozed' &&
      event.previousCareOn === previousCareOn &&
      !isClockError(event.occurredOn, today),
  );

  let due: DueDay = previousCareOn
    ? { dueOn: addDays(previousCareOn, intervalDays), dueReason: 'interval' }
    : { dueOn: ruleStartDay, dueReason: 'first' };
  due = applyLowerBound(due, snoozedOn && addDays(snoozedOn, 1), 'snoozed');
  due = applyLowerBound(due, ruleStartDay, 'rescheduled');
  const deferredOn = deferPastWinter(coverage.schedule, due.dueOn, today, preferences.hemisphere);
  return applyLowerBound(due, deferredOn, 'spring');
}
