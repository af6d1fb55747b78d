export * from './care.thunks';
export { selectCareRecords, selectHemisphere } from './careRecords.selectors';
export * from './schedules.selectors';
export * from './tasks.selectors';
