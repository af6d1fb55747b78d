export { type CareCompletion, getTaskId, listCareHistory } from './careLog';
export type { CareContext, CareRecords } from './careRecords';
export { createCoverageLookup, listScheduleUsages, type ScheduleUsage } from './coverage';
export {
  type CareEntry,
  createLogCareEdits,
  createRemoveEventEdits,
  createTaskActionEdits,
} from './edits/careEventEdits';
export * from './edits/collectionEdits';
export * from './edits/newPlantEdits';
export * from './edits/preferenceEdits';
export * from './edits/scheduleEdits';
export * from './forecast';
export * from './groupBy';
export {
  getSeasonInterval,
  isSuspendedInWinter,
  listSeasonIntervals,
  type SeasonInterval,
} from './intervals';
export * from './scheduleDrafts';
export * from './seasonSummary';
export * from './tasks';
