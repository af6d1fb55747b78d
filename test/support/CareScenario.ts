import { v5 as createNameBasedUuid, NIL as NIL_UUID } from 'uuid';

import {
  applyEdit,
  type BaseRecord,
  type CareAction,
  type CareContext,
  type CareRecords,
  type CareType,
  createLogCareEdits,
  createSaveScheduleEdits,
  createSetPlantCollectionsEdits,
  createTaskActionEdits,
  type Day,
  DEFAULT_PREFERENCES,
  deriveTasks,
  getScheduleId,
  putRecord,
  type RecordEdit,
  type RecordKind,
  type RecordOf,
  type SaveScheduleOptions,
  type ScheduleDraft,
  type TaggedRecord,
} from '@sunsill/core';

import { putPlant } from './editBuilders';

/** Returns a deterministic UUID for `name`. */
function getTestId(name: string): string {
  return createNameBasedUuid(name, NIL_UUID);
}

export function buildScheduleDraft(fields: Partial<ScheduleDraft> = {}): ScheduleDraft {
  return {
    type: 'water',
    scopeKind: 'all',
    scopeId: null,
    baseIntervalDays: 7,
    timeOfDay: '08:00',
    seasonal: true,
    ...fields,
  };
}

export function buildPlantEdit(nickname: string, addedOn: Day): RecordEdit {
  return { ...putPlant({ nickname, addedOn }), id: getTestId(nickname) };
}

/** In-memory records and a settable `today`, for driving the care engine as the app does. */
export class CareScenario implements CareContext {
  private readonly recordsById = new Map<string, TaggedRecord>();
  private cachedRecords: CareRecords | null = null;

  constructor(public today: Day) {}

  get now() {
    return Date.parse(this.today);
  }

  get records(): CareRecords {
    return (this.cachedRecords ??= {
      plants: this.listRecords('plant'),
      collections: this.listRecords('collection'),
      memberships: this.listRecords('membership'),
      schedules: this.listRecords('schedule'),
      careEvents: this.listRecords('careEvent'),
      preferences: this.listRecords('preferences')[0] ?? DEFAULT_PREFERENCES,
    });
  }

  /** Applies `edits` and returns their record ids. */
  commitEdits(edits: RecordEdit[]): string[] {
    for (const edit of edits) {
      const result = applyEdit(edit, this.recordsById.get(edit.id)?.record, this.now);
      if (result) this.recordsById.set(edit.id, result);
    }
    this.cachedRecords = null;
    return edits.map(({ id }) => id);
  }

  addPlant(nickname = 'Fern'): string {
    this.commitEdits([buildPlantEdit(nickname, this.today)]);
    return getTestId(nickname);
  }

  addCollection(name = 'Tropicals'): string {
    this.commitEdits([putRecord('collection', getTestId(name), { name, sortOrder: 0 })]);
    return getTestId(name);
  }

  setCollections(plantId: string, collectionIds: string[]) {
    this.commitEdits(createSetPlantCollectionsEdits(this, plantId, collectionIds));
  }

  saveSchedule(fields: Partial<ScheduleDraft> = {}, options?: SaveScheduleOptions): string {
    const draft = buildScheduleDraft(fields);
    this.commitEdits(createSaveScheduleEdits(this, draft, options));
    return getScheduleId(draft);
  }

  logCare(plantId: string, occurredOn = this.today, type: CareType = 'water') {
    return this.commitEdits(createLogCareEdits(this, { plantId, type, occurredOn }));
  }

  applyAction(action: CareAction, task = this.getTask()) {
    return this.commitEdits(createTaskActionEdits(this, [task.occurrenceKey], action));
  }

  listTasks() {
    return deriveTasks(this.records, this.today);
  }

  /** Returns the only open task. */
  getTask() {
    const [task, ...otherTasks] = this.listTasks();
    if (!task || otherTasks.length > 0) throw new Error('Expected exactly one open task');
    return task;
  }

  private listRecords<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[] {
    return [...this.recordsById.values()]
      .filter(tagged => tagged.kind === kind)
      .map(({ record }): BaseRecord => record) as RecordOf<Kind>[];
  }
}
