import { v5 as createNameBasedUuid } from 'uuid';

import type { Day } from '../../calendar';
import {
  type CareAction,
  type CareEvent,
  deleteRecord,
  putRecord,
  type RecordEdit,
  type RecordFields,
} from '../../records';
import {
  type CareCompletion,
  filterPlantsByOccurrenceKeys,
  findLatestCompletion,
  findLatestEventDay,
  getDuplicateKey,
  getOccurrenceKey,
  getTaskId,
  groupEventsByTaskId,
  isCompletion,
} from '../careLog';
import { type CareContext, isLive } from '../careRecords';
import { type CareTask, deriveTasks } from '../tasks';

export type CareEntry = Pick<CareEvent, 'plantId' | 'type' | 'occurredOn'>;

/** Derives the id from `fields`, so the same action on two devices is one record. */
export function putCareEvent(fields: RecordFields<'careEvent'>): RecordEdit {
  const { plantId, type, action, occurredOn, previousCareOn } = fields;
  const id = createNameBasedUuid(`${type}:${action}:${occurredOn}:${previousCareOn}`, plantId);
  return putRecord('careEvent', id, fields);
}

function isActionApplicable(
  action: CareAction,
  occurrenceKeys: ReadonlySet<string>,
  { task, completion, today }: { task: CareTask; completion: CareCompletion | null; today: Day },
): boolean {
  const isOpenOccurrence = occurrenceKeys.has(task.occurrenceKey);
  if (completion?.occurredOn !== today) {
    return isOpenOccurrence && (action !== 'snoozed' || task.dueOn <= today);
  }
  // Care counts once per day, so the only change left is from `skipped` to `done`.
  const isAddressed = isOpenOccurrence || occurrenceKeys.has(getOccurrenceKey(completion));
  return isAddressed && action === 'done' && completion.action === 'skipped';
}

/** Idempotent: the key of an occurrence that is already closed produces no edit. */
export function createTaskActionEdits(
  { records, today, now }: CareContext,
  occurrenceKeys: readonly string[],
  action: CareAction,
): RecordEdit[] {
  const keys = new Set(occurrenceKeys);
  const plants = filterPlantsByOccurrenceKeys(records.plants, occurrenceKeys);
  const plantIds = new Set(plants.map(({ id }) => id));
  const careEvents = records.careEvents.filter(({ plantId }) => plantIds.has(plantId));
  const eventsByTaskId = groupEventsByTaskId(careEvents, today);

  return deriveTasks({ ...records, plants, careEvents }, today)
    .filter(task => {
      const completion = findLatestCompletion(eventsByTaskId.get(task.id) ?? []);
      return isActionApplicable(action, keys, { task, completion, today });
    })
    .map(({ plantId, type, previousCareOn }) =>
      putCareEvent({ plantId, type, previousCareOn, action, occurredOn: today, createdAt: now }),
    );
}

/** Logs care given today or earlier, with or without a schedule. Throws for a future day. */
export function createLogCareEdits(
  { records, today, now }: CareContext,
  { plantId, type, occurredOn }: CareEntry,
): RecordEdit[] {
  if (occurredOn > today) throw new RangeError(`occurredOn ${occurredOn} is after today ${today}`);

  const eventsByTaskId = groupEventsByTaskId(records.careEvents, today);
  const events = eventsByTaskId.get(getTaskId({ plantId, type })) ?? [];
  if (events.some(event => event.action === 'done' && event.occurredOn === occurredOn)) return [];

  const previousCareOn = findLatestEventDay(
    events,
    event => isCompletion(event) && event.occurredOn < occurredOn,
  );
  return [
    putCareEvent({ plantId, type, previousCareOn, action: 'done', occurredOn, createdAt: now }),
  ];
}

/** Deletes the events with `eventIds`, and their same-day duplicates in `log`. */
export function createRemoveEventEdits(
  log: readonly CareEvent[],
  eventIds: readonly string[],
): RecordEdit[] {
  const removedIds = new Set(eventIds);
  const events = log.filter(isLive);
  const removedKeys = new Set(events.filter(({ id }) => removedIds.has(id)).map(getDuplicateKey));
  for (const event of events) {
    if (removedKeys.has(getDuplicateKey(event))) removedIds.add(event.id);
  }
  return [...removedIds].map(id => deleteRecord('careEvent', id));
}
