export { CollectionsField } from './components/CollectionsField';
export { RoomField } from './components/RoomField';
export { GroupsScreen } from './pages/GroupsScreen';
