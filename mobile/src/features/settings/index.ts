export { AboutScreen } from './pages/AboutScreen';
export { SettingsScreen } from './pages/SettingsScreen';
