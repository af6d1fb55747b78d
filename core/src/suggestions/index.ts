export * from './petSafetyBasis';
export * from './plantChanges';
export * from './plantDetails';
export {
  createCatalogProfile,
  createPhotoProfile,
  createTypeProfile,
  deriveProfile,
  findPlantSpecies,
  type SpeciesProfile,
} from './speciesProfile';
export * from './waterInterval';
