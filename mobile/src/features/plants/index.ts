export { PlantDetailScreen } from './pages/PlantDetailScreen';
