import { applyEdit, type RecordEdit, type TaggedRecord } from '@sunsill/core';

import { DEFAULT_DAY, putJournalEntry, putPlant, putSchedule, putWatering } from './editBuilders';
import { createMediaFileName } from './syncRecords';

const JOURNAL_ENTRIES_PER_PLANT = 8;
const CARE_EVENTS_PER_PLANT = 40;

export function applyEdits(edits: RecordEdit[]): TaggedRecord[] {
  return edits.map(edit => applyEdit(edit, undefined, Date.parse(DEFAULT_DAY))!);
}

function buildPlantHistory(): TaggedRecord[] {
  const plant = putPlant({ photoFileName: createMediaFileName() });
  const note = 'Moved it nearer the window. Two new leaves since the repot.';
  return applyEdits([
    plant,
    putSchedule({ scopeKind: 'plant', scopeId: plant.id }),
    ...Array.from({ length: JOURNAL_ENTRIES_PER_PLANT }, () =>
      putJournalEntry(plant.id, { note, photoFileName: createMediaFileName() }),
    ),
    ...Array.from({ length: CARE_EVENTS_PER_PLANT }, (_, index) =>
      putWatering(plant.id, 7 * index),
    ),
  ]);
}

/** Returns `recordCount` records: plants, each with a schedule, a journal and care history. */
export function buildSampleCollection(recordCount: number): TaggedRecord[] {
  const records: TaggedRecord[] = [];
  while (records.length < recordCount) records.push(...buildPlantHistory());
  return records.slice(0, recordCount);
}
