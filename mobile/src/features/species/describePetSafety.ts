import {
  findPetSafetyAuthority,
  findPlantSpecies,
  getPetSafetyBasis,
  type PetSafetySubject,
} from '@sunsill/core';

import { i18n } from '../../i18n';
import { isToxicToPets } from './isToxicToPets';
import { describeTrait, type TraitDisplay } from './traits';

const VOWEL_SOUND = /^(?!eu)[aeiou]/i;

const t = i18n.getFixedT(null, 'species');

/** "a Spider Plant" or "an Areca Palm". The names of herbs are mass nouns and take no article. */
function formatSpeciesName(speciesId: string | null): string {
  const species = findPlantSpecies({ speciesId });
  const name = species?.commonNames[0] ?? t('petSafety.unnamedPlant');
  if (species?.plantType === 'herb') return name;
  return t(VOWEL_SOUND.test(name) ? 'nameWithArticle_vowel' : 'nameWithArticle', { name });
}

/** A `safe` that comes from a photo has its condition in the title, so it never appears bare. */
export function describePetSafety(plant: PetSafetySubject): TraitDisplay {
  const display = describeTrait('petSafe', plant.petSafe);
  const authority = findPetSafetyAuthority(plant);
  const basis = getPetSafetyBasis(plant);

  if (plant.petSafe === 'safe' && isToxicToPets(plant)) {
    const toxicDisplay = describeTrait('petSafe', 'toxic');
    const description = authority ?? toxicDisplay.description;
    return { ...toxicDisplay, title: t('petSafety.contradicted'), description };
  }
  if (basis === 'user') {
    return { ...display, description: [t('petSafety.setByUser'), authority].join(' ').trim() };
  }
  if (basis === 'photo_match') {
    const title = t('petSafety.conditional', { species: formatSpeciesName(plant.speciesId) });
    return { ...display, title, description: authority ?? t('petSafety.fromPhoto') };
  }
  if (basis === 'toxic_lookalike') {
    const description = t('petSafety.lookalike', {
      species: formatSpeciesName(plant.speciesId),
      lookalike: formatSpeciesName(plant.toxicLookalikeId),
    });
    return { ...display, description };
  }
  if (authority !== null) return { ...display, description: authority };
  if (plant.petSafe !== 'unknown') return display;
  return {
    ...display,
    description: t(basis === 'no_species' ? 'petSafety.noSpecies' : 'petSafety.unlisted'),
  };
}
