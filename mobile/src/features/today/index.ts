export { TodayScreen } from './pages/TodayScreen';
