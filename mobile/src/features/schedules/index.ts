export { CARE_TYPE_ICONS } from './careIcons';
export { IntervalField } from './components/IntervalField';
export { intervalTextSchema } from './intervalText.schema';
export { CareHistoryScreen } from './pages/CareHistoryScreen';
export { ScheduleFormScreen } from './pages/ScheduleFormScreen';
export { SchedulesScreen } from './pages/SchedulesScreen';
export { ScopePickerScreen } from './pages/ScopePickerScreen';
