export { CareHistoryScreen } from './pages/CareHistoryScreen';
export { ScheduleFormScreen } from './pages/ScheduleFormScreen';
export { SchedulesScreen } from './pages/SchedulesScreen';
