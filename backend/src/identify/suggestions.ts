import {
  findSpeciesById,
  type IdentifyResult,
  MAX_SUGGESTIONS,
  type Species,
  SPECIES_CATALOG,
} from '@sunsill/core';

import type { SpeciesProbability } from './identifier';

/** Chosen from cross-validated errors; see docs/identification.md. */
export const MAX_TOXIC_PROBABILITY = 0.003;

/** A species offered as safe must be this many times as probable as all toxic species together. */
export const MIN_SAFE_TO_TOXIC_RATIO = 3;

/** The probability that a plant is toxic when it is none of the identifier's species. */
const TOXIC_SPECIES_FRACTION =
  SPECIES_CATALOG.filter(({ petSafe }) => petSafe === 'toxic').length / SPECIES_CATALOG.length;

export interface SpeciesMatch {
  species: Species;
  probability: number;
}

interface MatchSelection extends Omit<IdentifyResult, 'suggestions'> {
  matches: SpeciesMatch[];
}

function resolveCandidate({ speciesId, probability }: SpeciesProbability): SpeciesMatch {
  const species = findSpeciesById(speciesId);
  if (!species)
    throw new Error(`The identifier returned "${speciesId}", which is not in the catalog.`);
  return { species, probability };
}

function sumProbabilities(matches: SpeciesMatch[]): number {
  return matches.reduce((sum, { probability }) => sum + probability, 0);
}

/** Selects the species to suggest, and decides whether the app may prefill any of them as safe. */
export function selectMatches(candidates: SpeciesProbability[]): MatchSelection {
  if (candidates.length === 0) return { matches: [], toxicProbability: 0, toxicLookalikeId: null };

  const matches = candidates.map(resolveCandidate);
  const toxicMatches = matches.filter(({ species }) => species.petSafe === 'toxic');
  const unmatchedProbability = Math.max(0, 1 - sumProbabilities(matches));
  const toxicProbability = Math.min(
    1,
    sumProbabilities(toxicMatches) + unmatchedProbability * TOXIC_SPECIES_FRACTION,
  );

  if (matches[0]?.species.petSafe !== 'safe' || toxicProbability > MAX_TOXIC_PROBABILITY) {
    const toxicLookalikeId = toxicMatches[0]?.species.speciesId ?? null;
    return { matches: matches.slice(0, MAX_SUGGESTIONS), toxicProbability, toxicLookalikeId };
  }

  // A null `toxicLookalikeId` applies to whichever suggestion the user picks. Picking an improbable
  // one means that the first was wrong, and then a toxic species is no longer unlikely.
  const minSafeProbability = MIN_SAFE_TO_TOXIC_RATIO * toxicProbability;
  const eligibleMatches = matches.filter(
    ({ species, probability }) => species.petSafe !== 'safe' || probability >= minSafeProbability,
  );
  return {
    matches: eligibleMatches.slice(0, MAX_SUGGESTIONS),
    toxicProbability,
    toxicLookalikeId: null,
  };
}
