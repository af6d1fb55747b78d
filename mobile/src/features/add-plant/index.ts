export { AddPlantScreen } from './pages/AddPlantScreen';
export { IdentifyResultsScreen } from './pages/IdentifyResultsScreen';
export { PlantTypePickerScreen } from './pages/PlantTypePickerScreen';
export { SpeciesSearchScreen } from './pages/SpeciesSearchScreen';
