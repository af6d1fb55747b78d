import { readFileSync } from 'node:fs';

import { findSpeciesById, SPECIES_CATALOG } from '@sunsill/core';

import { computeRankFeature } from '../../../../ml/src/fitting/speciesExamples';
import { decodeHead } from '../head/headFile';
import { computeSpeciesFeatures } from '../head/scoring';
import { DEFAULT_HEAD_PATH } from '../modelIdentifier';
import { EMBEDDING_VERSION } from '../viewFeatures';

const head = decodeHead(readFileSync(DEFAULT_HEAD_PATH));
const speciesIds = head.species.map(({ speciesId }) => speciesId);

describe('the committed head', () => {
  it('names only catalog species', () => {
    expect(speciesIds.filter(speciesId => !findSpeciesById(speciesId))).toEqual([]);
  });

  it("was fitted with the catalog's current ranks", () => {
    const staleSpecies = head.species.filter(
      ({ speciesId, priorFeatures: [rankFeature] }) =>
        Math.abs(rankFeature - computeRankFeature(findSpeciesById(speciesId))) > 1e-9,
    );

    expect(staleSpecies.map(({ speciesId }) => speciesId)).toEqual([]);
  });

  it('covers the 75 most widely kept species', () => {
    const expectedIds = SPECIES_CATALOG.slice(0, 75).map(({ speciesId }) => speciesId);

    expect(speciesIds).toEqual(expect.arrayContaining(expectedIds));
  });

  it('was fitted on the current embedding version', () => {
    expect(head.embeddingVersion).toBe(EMBEDDING_VERSION);
  });

  it.each(['oneView', 'twoViews'])('has a %s weight for each feature', stage => {
    const features = computeSpeciesFeatures(head.species, head.species[0].centroid);

    expect(head.featureWeights[stage]).toHaveLength(features.length);
  });
});
