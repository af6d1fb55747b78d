export { PhotoSourceButtons } from './components/PhotoSourceButtons';
export { PlantImage } from './components/PlantImage';
export { StoredPhoto } from './components/StoredPhoto';
export { usePhotoPicker } from './hooks/usePhotoPicker';
export { selectIsImportingPhoto } from './photoImport.slice';
