import { addDays, type Day, getLatestDay } from '../calendar';
import type { CareEvent, Preferences } from '../records';
import { findLatestEventDay, isClockError } from './careLog';
import type { Coverage } from './coverage';
import { deferPastWinter, dependsOnSeason } from './intervals';

/** The rule that determined `dueOn`. */
export type DueReason = 'first' | 'interval' | 'snoozed' | 'rescheduled' | 'spring';

export interface TaskInput {
  plantId: string;
  coverage: Coverage;
  /** This task's group from `groupEventsByTaskId`. */
  events: readonly CareEvent[];
  preferences: Preferences;
  today: Day;
}

interface DueDay {
  dueOn: Day;
  dueReason: DueReason;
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
    event => event.action === 'snoozed' && event.previousCareOn === previousCareOn,
  );

  let due: DueDay = previousCareOn
    ? { dueOn: addDays(previousCareOn, intervalDays), dueReason: 'interval' }
    : { dueOn: ruleStartDay, dueReason: 'first' };
  due = applyLowerBound(due, snoozedOn && addDays(snoozedOn, 1), 'snoozed');
  due = applyLowerBound(due, ruleStartDay, 'rescheduled');
  const deferredOn = deferPastWinter(coverage.schedule, due.dueOn, today, preferences.hemisphere);
  return applyLowerBound(due, deferredOn, 'spring');
}
