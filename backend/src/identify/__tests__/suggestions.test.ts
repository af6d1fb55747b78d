import { SPECIES_CATALOG } from '@sunsill/core';
import fc from 'fast-check';

import { MAX_TOXIC_PROBABILITY, MIN_SAFE_TO_TOXIC_RATIO, selectMatches } from '../suggestions';

const [SAFE, OTHER_SAFE] = ['chamaedorea-elegans', 'chlorophytum-comosum'];
const [TOXIC, OTHER_TOXIC] = ['cycas-revoluta', 'monstera-deliciosa'];
const UNKNOWN = SPECIES_CATALOG.find(({ petSafe }) => petSafe === 'unknown').speciesId;

/** Gives `firstId` the probability that `others` leave. */
function selectFrom(firstId, others: Record<string, number>) {
  const candidates = Object.entries(others).map(([speciesId, probability]) => ({
    speciesId,
    probability,
  }));
  const probability = candidates.reduce((rest, candidate) => rest - candidate.probability, 1);
  return selectMatches([{ speciesId: firstId, probability }, ...candidates]);
}

describe('selectMatches', () => {
  it('allows a safe prefill when toxic species are improbable', () => {
    expect(selectFrom(SAFE, { [TOXIC]: MAX_TOXIC_PROBABILITY / 2 }).toxicLookalikeId).toBeNull();
  });

  it('sums the probability of all toxic species', () => {
    const result = selectFrom(SAFE, {
      [TOXIC]: MAX_TOXIC_PROBABILITY * 0.7,
      [OTHER_TOXIC]: MAX_TOXIC_PROBABILITY * 0.6,
    });

    expect(result.toxicLookalikeId).toBe(TOXIC);
  });

  it('names a toxic lookalike that is not among the suggestions', () => {
    const result = selectFrom(SAFE, { [OTHER_SAFE]: 0.2, [UNKNOWN]: 0.1, [TOXIC]: 0.05 });

    expect(result.toxicLookalikeId).toBe(TOXIC);
  });

  it('blocks a safe prefill when the plant may be none of the candidates', () => {
    const result = selectMatches([
      { speciesId: SAFE, probability: 0.7 },
      { speciesId: TOXIC, probability: MAX_TOXIC_PROBABILITY / 10 },
    ]);

    expect(result.toxicLookalikeId).toBe(TOXIC);
  });

  it('blocks a safe prefill of the second suggestion when the first is not safe', () => {
    const result = selectFrom(UNKNOWN, { [SAFE]: 0.01, [TOXIC]: MAX_TOXIC_PROBABILITY / 10 });

    expect(result.toxicLookalikeId).toBe(TOXIC);
  });

  it('omits a safe runner-up that is hardly more probable than a toxic species', () => {
    const { matches } = selectFrom(SAFE, {
      [OTHER_SAFE]: MAX_TOXIC_PROBABILITY * 0.6,
      [TOXIC]: MAX_TOXIC_PROBABILITY * 0.5,
    });

    expect(matches.map(({ species }) => species.speciesId)).toEqual([SAFE, TOXIC]);
  });

  it('allows a safe prefill only of suggestions that far outweigh the toxic species', () => {
    const exponents = fc.array(fc.integer({ min: 3, max: 16 }), { minLength: 4, maxLength: 4 });
    const speciesIds = fc.shuffledSubarray([OTHER_SAFE, TOXIC, OTHER_TOXIC, UNKNOWN]);
    fc.assert(
      fc.property(speciesIds, exponents, (ids, powers) => {
        powers.sort((left, right) => left - right);
        const result = selectFrom(
          SAFE,
          Object.fromEntries(ids.map((id, index) => [id, 2 ** -powers[index]])),
        );
        fc.pre(result.toxicLookalikeId === null);

        const safeMatches = result.matches.filter(({ species }) => species.petSafe === 'safe');
        expect(safeMatches.at(-1).probability).toBeGreaterThanOrEqual(
          MIN_SAFE_TO_TOXIC_RATIO * result.toxicProbability,
        );
      }),
    );
  });
});
