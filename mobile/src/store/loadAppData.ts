import type { TaggedRecord } from '@sunsill/core';

import { readRecentCareEvents } from '../data/careEvents.repository';
import { readDeviceSettings } from '../data/deviceSettings.repository';
import { scanMediaDirectory } from '../data/media.repository';
import { migrateDatabase } from '../data/migrations/migrateDatabase';
import { readRecords } from '../data/records.repository';
import type { Database } from '../platform/Database';
import { selectToday } from './clock.slice';
import { deviceSettingsChanged } from './deviceSettings.slice';
import { mediaStored } from './media.slice';
import { deleteMedia } from './media.thunks';
import { selectIsLoaded } from './records.selectors';
import { CACHED_KINDS, type CachedKind, careEventsLoaded, recordsLoaded } from './records.slice';
import type { AppThunk } from './types';

async function readTaggedRecords(database: Database, kind: CachedKind): Promise<TaggedRecord[]> {
  const records = await readRecords(database, kind);
  return records.map(record => ({ kind, record }) as TaggedRecord);
}

/** Indexes the media directory and deletes unreferenced files, such as abandoned draft photos. */
function loadMedia(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const { stored, unreferenced } = await scanMediaDirectory(context);
    dispatch(mediaStored(stored));
    await dispatch(deleteMedia(unreferenced));
  };
}

/** Replaces the store's records with the database's. The caller must hold `writeLock`. */
export function reloadRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    await dispatch(loadMedia());
    const records = await Promise.all(CACHED_KINDS.map(kind => readTaggedRecords(database, kind)));
    const recentCareEvents = await readRecentCareEvents(database, selectToday(getState()));
    dispatch(recordsLoaded({ records: records.flat(), recentCareEvents }));
  };
}

export function reloadCareEvents(): AppThunk<Promise<void>> {
  return (dispatch, getState, { database, writeLock }) =>
    writeLock.runExclusive(async () => {
      if (!selectIsLoaded(getState())) return;
      dispatch(careEventsLoaded(await readRecentCareEvents(database, selectToday(getState()))));
    });
}

/** Migrates the database and fills the store. Idempotent; a call after a rejection retries. */
export function loadAppData(): AppThunk<Promise<void>> {
  return (dispatch, getState, { database, keyValueStore, writeLock }) =>
    writeLock.runExclusive(async () => {
      if (selectIsLoaded(getState())) return;
      dispatch(deviceSettingsChanged(await readDeviceSettings(keyValueStore)));
      await migrateDatabase(database);
      await dispatch(reloadRecords());
    });
}
