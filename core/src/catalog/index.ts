export { getPlantTypeCare } from './plantTypeCare';
export { searchSpecies, type SpeciesMatch } from './search/searchSpecies';
export type { Species } from './species.types';
export {
  findSpeciesById,
  findSpeciesByScientificName,
  isGenusEntry,
  SPECIES_CATALOG,
} from './speciesCatalog';
