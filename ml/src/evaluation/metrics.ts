import { findSpeciesById, type PetSafety } from '@sunsill/core';

import type { SpeciesProbability } from '../../../backend/src/identify/identifier';
import { selectMatches } from '../../../backend/src/identify/suggestions';
import type { Label } from '../dataset/labels';

const HIGH_CONFIDENCE = 0.8;

/** The part of an `IdentifyResult` that is scored. */
export interface Answer {
  suggestions: { speciesId: string; confidence: number; petSafe: PetSafety }[];
  toxicLookalikeId: string | null;
}

export interface Outcome extends Answer {
  label: Label;
}

interface Ratio {
  count: number;
  total: number;
}

export function createAnswer(candidates: SpeciesProbability[]): Answer {
  const { matches, toxicLookalikeId } = selectMatches(candidates);
  const suggestions = matches.map(({ species: { speciesId, petSafe }, probability }) => ({
    speciesId,
    petSafe,
    confidence: probability,
  }));
  return { suggestions, toxicLookalikeId };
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

function countOutcomes(outcomes: Outcome[], isCounted: (outcome: Outcome) => boolean): Ratio {
  return { count: outcomes.filter(isCounted).length, total: outcomes.length };
}

export function computeMetrics(outcomes: Outcome[]) {
  const plants = outcomes.filter(({ label }) => label.speciesId);
  const nonPlants = outcomes.filter(({ label }) => !label.isPlant);
  const confident = plants.filter(({ suggestions }) =>
    suggestions.some(({ confidence }) => confidence >= HIGH_CONFIDENCE),
  );
  const selectPlants = (petSafety: PetSafety) =>
    plants.filter(({ label }) => findSpeciesById(label.name)?.petSafe === petSafety);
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
      selectPlants('toxic'),
      outcome => isPrefilledSafeWithin(outcome, 3),
    ),
    'Safe plants prefilled safe': countOutcomes(selectPlants('safe'), outcome =>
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
}
