import { findSpeciesByScientificName, isGenusEntry, SPECIES_CATALOG } from '@sunsill/core';

const NON_PLANT_NAME = 'not a plant';
const GENUS_ONLY_PATTERN = /^\S+( spp?\.?)?$/;

export interface Label {
  /** Equal for two directory names that mean the same class. */
  name: string;
  isPlant: boolean;
  /** In lower case. */
  genus?: string;
  /** The catalog entry that the photo is an example of, if any. */
  speciesId?: string;
  /** The answers that count as correct. Empty for a plant outside the catalog. */
  acceptedSpeciesIds: string[];
}

export function getGenus(scientificName: string): string {
  return scientificName.toLowerCase().replace(/ .*/, '');
}

/**
 * Parses a directory name: `Genus_species`, `Genus_sp` or `not_a_plant`. A genus accepts any of its
 * species, and is an example of its genus entry or, without one, of its most widely kept species.
 */
export function parseLabel(directoryName: string): Label {
  const name = directoryName
    .replace(/[\s_]+/g, ' ')
    .trim()
    .toLowerCase();
  if (name === NON_PLANT_NAME) return { name, isPlant: false, acceptedSpeciesIds: [] };

  const entry = findSpeciesByScientificName(name);
  const genus = getGenus(entry?.scientificName ?? name);
  const isGenusOnly = entry ? isGenusEntry(entry) : GENUS_ONLY_PATTERN.test(name);
  const acceptedSpeciesIds = SPECIES_CATALOG.filter(species =>
    isGenusOnly ? getGenus(species.scientificName) === genus : species === entry,
  ).map(species => species.speciesId);

  const speciesId = entry?.speciesId ?? acceptedSpeciesIds[0];
  return { name: speciesId ?? name, isPlant: true, genus, speciesId, acceptedSpeciesIds };
}
