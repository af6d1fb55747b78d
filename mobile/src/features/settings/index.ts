export { HemisphereField } from './components/HemisphereField';
export { ThemePicker } from './components/ThemePicker';
export { AboutScreen } from './pages/AboutScreen';
export { SettingsScreen } from './pages/SettingsScreen';
