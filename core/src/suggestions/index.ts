export * from './petSafetyBasis';
export * from './plantDetails';
export {
  createCatalogProfile,
  createPhotoProfile,
  createTypeProfile,
  findPlantSpecies,
  type SpeciesProfile,
} from './speciesProfile';
