import { CARE_TABLES } from './careTables';
import { PLANT_TABLES } from './plantTables';
import { SYNC_TABLES } from './syncTables';

export const INITIAL_MIGRATION = [...PLANT_TABLES, ...CARE_TABLES, ...SYNC_TABLES];
