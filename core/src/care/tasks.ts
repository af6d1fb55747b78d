import { countDaysBetween, type Day, getSeason, type Season, type TimeOfDay } from '../calendar';
import { CARE_TYPES } from '../records';
import {
  findLatestCompletion,
  getOccurrenceKey,
  getTaskId,
  groupEventsByTaskId,
  type Occurrence,
} from './careLog';
import { type CareRecords, isLive } from './careRecords';
import { createCoverageLookup } from './coverage';
import { type DueReason, getDueDay, type TaskInput } from './dueDay';
import { getIntervalDays, getSeasonFactor, type IntervalRule } from './intervals';

/** The open occurrence of one care type for one plant. All fields are primitives. */
export interface CareTask extends Occurrence, IntervalRule {
  /** Constant across the occurrences of one plant and type. */
  id: string;
  occurrenceKey: string;
  scheduleId: string;
  timeOfDay: TimeOfDay;
  /** The season of `previousCareOn`, or of today for a first occurrence. Determines `factor`. */
  season: Season;
  factor: number;
  intervalDays: number;
  dueOn: Day;
  dueReason: DueReason;
  overdueDayCount: number;
}

function deriveTask(input: TaskInput): CareTask {
  const { plantId, events, preferences, today } = input;
  const { schedule } = input.coverage;
  const { type } = schedule;
  const previousCareOn = findLatestCompletion(events)?.occurredOn ?? null;
  const season = getSeason(previousCareOn ?? today, preferences.hemisphere);
  const intervalDays = getIntervalDays(schedule, season);
  const { dueOn, dueReason } = getDueDay(input, previousCareOn, intervalDays);

  return {
    id: getTaskId({ plantId, type }),
    occurrenceKey: getOccurrenceKey({ plantId, type, previousCareOn }),
    plantId,
    type,
    previousCareOn,
    scheduleId: schedule.id,
    timeOfDay: schedule.timeOfDay,
    baseIntervalDays: schedule.baseIntervalDays,
    seasonal: schedule.seasonal,
    season,
    factor: getSeasonFactor(schedule, season),
    intervalDays,
    dueOn,
    dueReason,
    overdueDayCount: dueOn < today ? countDaysBetween(dueOn, today) : 0,
  };
}

/** Returns one task, due or upcoming, per plant and care type that an active schedule governs. */
export function deriveTasks(records: CareRecords, today: Day): CareTask[] {
  const { preferences } = records;
  const listCoverages = createCoverageLookup(records);
  const eventsByTaskId = groupEventsByTaskId(records.careEvents, today);

  const tasks: CareTask[] = [];
  for (const plant of records.plants.filter(isLive)) {
    for (const type of CARE_TYPES) {
      const coverage = listCoverages(plant, type)[0];
      if (!coverage?.schedule.active) continue;
      const events = eventsByTaskId.get(getTaskId({ plantId: plant.id, type })) ?? [];
      tasks.push(deriveTask({ plantId: plant.id, coverage, events, preferences, today }));
    }
  }
  return tasks;
}

export function findEarliestDueDay(tasks: readonly CareTask[]): Day | null {
  return tasks.reduce<Day | null>(
    (earliestDay, { dueOn }) => (earliestDay === null || dueOn < earliestDay ? dueOn : earliestDay),
    null,
  );
}
