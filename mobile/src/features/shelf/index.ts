export { ShelfScreen } from './pages/ShelfScreen';
