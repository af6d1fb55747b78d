export { PlantFormScreen } from './pages/PlantFormScreen';
