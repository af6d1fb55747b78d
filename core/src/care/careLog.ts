import { countDaysBetween, type Day } from '../calendar';
import type { CareAction, CareEvent, Plant } from '../records';
import { isLive } from './careRecords';
import { groupBy } from './groupBy';

type TaskTarget = Pick<CareEvent, 'plantId' | 'type'>;
export type Occurrence = Pick<CareEvent, 'plantId' | 'type' | 'previousCareOn'>;

/** An event that closes an occurrence and starts the next interval. */
export type CareCompletion = CareEvent & { action: Exclude<CareAction, 'snoozed'> };

/** The last 12 hex digits of a UUID v4 are random: enough to tell one user's plants apart. */
const PLANT_ID_SUFFIX_LENGTH = 12;

/** Time zones span 26 hours, so a correct clock elsewhere can be two calendar days ahead. */
const MAX_TIME_ZONE_LEAD_DAYS = 2;

export function getTaskId({ plantId, type }: TaskTarget): string {
  return `${plantId}:${type}`;
}

/** Abbreviates `plantId`, since one notification payload can carry thousands of these keys. */
export function getOccurrenceKey({ plantId, type, previousCareOn }: Occurrence): string {
  return `${plantId.slice(-PLANT_ID_SUFFIX_LENGTH)}:${type}:${previousCareOn ?? 'first'}`;
}

export function filterPlantsByOccurrenceKeys(
  plants: readonly Plant[],
  occurrenceKeys: readonly string[],
): Plant[] {
  const suffixes = new Set(occurrenceKeys.map(key => key.slice(0, PLANT_ID_SUFFIX_LENGTH)));
  return plants.filter(({ id }) => suffixes.has(id.slice(-PLANT_ID_SUFFIX_LENGTH)));
}

export function isCompletion(event: CareEvent): event is CareCompletion {
  return event.action === 'done' || event.action === 'skipped';
}

/** Events with equal keys are duplicates: they count once and are removed together. */
export function getDuplicateKey(event: CareEvent): string {
  const category = isCompletion(event) ? 'completion' : event.action;
  return `${getTaskId(event)}:${event.occurredOn}:${category}`;
}

/** True for a day stored under a clock set far ahead, which must not hide a task until then. */
export function isClockError(storedDay: Day, today: Day): boolean {
  return storedDay > today && countDaysBetween(today, storedDay) > MAX_TIME_ZONE_LEAD_DAYS;
}

/** Omits tombstones and the events that `isClockError` identifies. */
export function groupEventsByTaskId(
  events: readonly CareEvent[],
  today: Day,
): Map<string, CareEvent[]> {
  const validEvents = events.filter(
    event => isLive(event) && !isClockError(event.occurredOn, today),
  );
  return groupBy(validEvents, getTaskId);
}

/** Among completions of the same day, `done` outranks `skipped`. */
export function findLatestCompletion(events: readonly CareEvent[]): CareCompletion | null {
  let latest: CareCompletion | null = null;
  for (const event of events) {
    if (!isCompletion(event)) continue;
    const isLater = latest === null || event.occurredOn > latest.occurredOn;
    const isSameDayDone = event.occurredOn === latest?.occurredOn && event.action === 'done';
    if (isLater || isSameDayDone) latest = event;
  }
  return latest;
}

export function findLatestEventDay(
  events: readonly CareEvent[],
  predicate: (event: CareEvent) => boolean,
): Day | null {
  let latestDay: Day | null = null;
  for (const event of events) {
    if (predicate(event) && (latestDay === null || event.occurredOn > latestDay)) {
      latestDay = event.occurredOn;
    }
  }
  return latestDay;
}

/** Returns one completion per plant, type and day, newest first. */
export function listCareHistory(events: readonly CareEvent[]): CareCompletion[] {
  return [...groupBy(events.filter(isLive), getDuplicateKey).values()]
    .flatMap(duplicates => findLatestCompletion(duplicates) ?? [])
    .sort((left, right) => {
      if (left.occurredOn === right.occurredOn) return right.createdAt - left.createdAt;
      return left.occurredOn < right.occurredOn ? 1 : -1;
    });
}
