import { foldText } from '../text';
import speciesData from './species.json';
import type { Species } from './species.types';

/** In rank order. The tests validate the file, so that app startup does not have to. */
export const SPECIES_CATALOG = speciesData as unknown as readonly Species[];

/** The hybrid sign and the abbreviations of "species". */
const IGNORED_NAME_PARTS = new Set(['x', 'sp', 'spp']);

let speciesById: Map<string, Species> | undefined;
let speciesByScientificName: Map<string, Species> | undefined;

function splitScientificName(name: string): string[] {
  return foldText(name.replace(/×/g, ' '))
    .split(' ')
    .filter(part => !IGNORED_NAME_PARTS.has(part));
}

function indexScientificNames(): Map<string, Species> {
  const index = new Map<string, Species>();
  for (const species of SPECIES_CATALOG) {
    for (const name of [species.scientificName, ...species.formerNames]) {
      index.set(splitScientificName(name).join(' '), species);
    }
  }
  return index;
}

export function findSpeciesById(speciesId: string): Species | undefined {
  speciesById ??= new Map(SPECIES_CATALOG.map(species => [species.speciesId, species]));
  return speciesById.get(speciesId);
}

/**
 * Looks up a current or former scientific name, ignoring case, underscores, hybrid signs, "sp."
 * and a trailing variety or cultivar. An unlisted species does not resolve to its genus entry.
 */
export function findSpeciesByScientificName(name: string): Species | undefined {
  speciesByScientificName ??= indexScientificNames();
  const parts = splitScientificName(name);
  return (
    speciesByScientificName.get(parts.join(' ')) ??
    speciesByScientificName.get(parts.slice(0, 2).join(' '))
  );
}

export function isGenusEntry(species: Species): boolean {
  return !species.scientificName.includes(' ');
}
