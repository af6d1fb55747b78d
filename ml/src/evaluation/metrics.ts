import { findSpeciesById, type PetSafety } from '@sunsill/core';

import type { SpeciesProbability } from '../../../backend/src/identify/identifier';
import { selectMatches } from '../../../backend/src/identify/suggestions';
import type { Label } from '../dataset/labels';

const HIGH_CONFIDENCE = 0.8;

/** The part of an `IdentifyResult` that is scored. */
export interface Answer {
  suggestions: { speciesId: string; confidence: number; petSafe: PetSafety }[];
  toxicProbability: number;
  toxicLookalikeId: string | null;
}

interface Outcome extends Answer {
  label: Label;
}

interface Ratio {
  count: number;
  total: number;
}

export function createAnswer(candidates: SpeciesProbability[]): Answer {
  const { matches, ...toxicity } = selectMatches(candidates);
  const suggestions = matches.map(({ species: { speciesId, petSafe }, probability }) => ({
    speciesId,
    petSafe,
    confidence: probability,
  }));
  return { suggestions, ...toxicity };
}

function isCorrectWithin({ label, suggestions }: Outcome, suggestionCount: number): boolean {
  return suggestions
    .slice(0, suggestionCount)
    .some(({ speciesId }) => label.acceptedSpeciesIds.includes(speciesId));
}

function isPrefilledSafeWithin(
  { suggestions, toxicLookalikeId }: Outcome,
  suggestionCount: number,
): boolean {
  return (
    toxicLookalikeId === null &&
    suggestions.slice(0, suggestionCount).some(({ petSafe }) => petSafe === 'safe')
  );
}

function selectPlants(outcomes: Outcome[], petSafety: PetSafety): Outcome[] {
  return outcomes.filter(({ label }) => findSpeciesById(label.name)?.petSafe === petSafety);
}

function countOutcomes(outcomes: Outcome[], isCounted: (outcome: Outcome) => boolean): Ratio {
  return { count: outcomes.filter(isCounted).length, total: outcomes.length };
}

export function computeMetrics(outcomes: Outcome[]) {
  const plants = outcomes.filter(({ label }) => label.speciesId);
  const nonPlants = outcomes.filter(({ label }) => !label.isPlant);
  const confident = plants.filter(({ suggestions }) =>
    suggestions.some(({ confidence }) => confidence >= HIGH_CONFIDENCE),
  );
  const isRefused = ({ suggestions }: Outcome) => suggestions.length === 0;
  return {
    'Top-1': countOutcomes(plants, outcome => isCorrectWithin(outcome, 1)),
    'Top-3': countOutcomes(plants, outcome => isCorrectWithin(outcome, 3)),
    'Top-1 at confidence 0.8 or more': countOutcomes(confident, outcome =>
      isCorrectWithin(outcome, 1),
    ),
    'Non-plants refused': countOutcomes(nonPlants, isRefused),
    'Plants refused': countOutcomes(plants, isRefused),
    'Toxic plants with any suggestion prefilled safe': countOutcomes(
      selectPlants(outcomes, 'toxic'),
      outcome => isPrefilledSafeWithin(outcome, 3),
    ),
    'Safe plants prefilled safe': countOutcomes(selectPlants(outcomes, 'safe'), outcome =>
      isPrefilledSafeWithin(outcome, 1),
    ),
  };
}

export function printMetrics(outcomes: Outcome[]): void {
  const rows = Object.entries(computeMetrics(outcomes))
    .filter(([, { total }]) => total > 0)
    .map(([name, { count, total }]) => [
      name,
      { count, total, percent: Number(((100 * count) / total).toFixed(1)) },
    ]);
  console.table(Object.fromEntries(rows));

  // `MAX_TOXIC_PROBABILITY` must stay below the lowest of these whose photo is labeled correctly.
  const lowestProbabilities = selectPlants(outcomes, 'toxic')
    .filter(({ suggestions }) => suggestions[0]?.petSafe === 'safe')
    .map(({ toxicProbability }) => toxicProbability.toFixed(4))
    .sort()
    .slice(0, 5);
  console.log(
    `Lowest toxicProbability of toxic plants taken for safe ones: ${lowestProbabilities.join(', ') || 'none'}.`,
  );
}
