import { randomUUID } from 'node:crypto';

import { addDays, getMembershipId, getScheduleId, putRecord } from '@sunsill/core';

export const DEFAULT_DAY = '2027-01-15';
const DEFAULT_TIMESTAMP = Date.parse(DEFAULT_DAY);

export function putPlant(fields = {}) {
  return putRecord('plant', randomUUID(), {
    nickname: 'Monty',
    speciesId: null,
    scientificName: null,
    commonName: null,
    isPhotoMatch: false,
    toxicLookalikeId: null,
    overriddenFields: [],
    plantType: 'other',
    roomId: null,
    origin: 'unknown',
    acquiredOn: null,
    light: 'bright_indirect',
    watering: 'medium',
    petSafe: 'unknown',
    illustrationId: 'monstera',
    potId: 'terracotta',
    displayMode: 'illustration',
    photoFileName: null,
    cutoutFileName: null,
    addedOn: DEFAULT_DAY,
    createdAt: DEFAULT_TIMESTAMP,
    ...fields,
  });
}

export function putGroup(kind: 'room' | 'collection', name: string, sortOrder = 0) {
  return putRecord(kind, randomUUID(), { name, sortOrder });
}

export function putMembership(plantId: string, collectionId: string, joinedOn = DEFAULT_DAY) {
  const id = getMembershipId(plantId, collectionId);
  return putRecord('membership', id, { plantId, collectionId, joinedOn });
}

/** Defaults to watering all plants every 7 days. */
export function putSchedule(overrides = {}) {
  const fields = {
    type: 'water',
    scopeKind: 'all',
    scopeId: null,
    baseIntervalDays: 7,
    timeOfDay: '09:00',
    seasonal: true,
    active: true,
    effectiveOn: DEFAULT_DAY,
    ...overrides,
  } as const;
  return putRecord('schedule', getScheduleId(fields), fields);
}

export function putJournalEntry(plantId: string, fields = {}) {
  return putRecord('journalEntry', randomUUID(), {
    plantId,
    kind: 'note',
    occurredOn: DEFAULT_DAY,
    note: null,
    photoFileName: null,
    createdAt: DEFAULT_TIMESTAMP,
    ...fields,
  });
}

/** A watering done `daysAgo` days before DEFAULT_DAY, one week after the previous one. */
export function putWatering(plantId: string, daysAgo: number) {
  const occurredOn = addDays(DEFAULT_DAY, -daysAgo);
  return putRecord('careEvent', randomUUID(), {
    plantId,
    type: 'water',
    action: 'done',
    occurredOn,
    previousCareOn: addDays(occurredOn, -7),
    createdAt: Date.parse(occurredOn),
  });
}
