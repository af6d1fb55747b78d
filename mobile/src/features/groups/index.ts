export { GroupsScreen } from './pages/GroupsScreen';
