import path from 'node:path';

import { ApiError } from '../../../backend/src/http/apiError';
import { setUpTestServer } from '../../../test/support/sharedTestServer';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { writeLabeledPictures } from '../../../test/support/tinyIdentifier';
import { parseLabel } from '../dataset/labels';
import { requestServerAnswer } from '../evaluation/answers';
import { computeMetrics, createAnswer } from '../evaluation/metrics';

function createOutcome(label, probabilities = {}) {
  const candidates = Object.entries(probabilities).map(([speciesId, probability]) => ({
    speciesId,
    probability,
  }));
  return { label: parseLabel(label), ...createAnswer(candidates) };
}

describe('computeMetrics', () => {
  it('counts a correct second suggestion for top-3 only', () => {
    const metrics = computeMetrics([
      createOutcome('Aloe_vera', { 'cycas-revoluta': 0.6, 'aloe-vera': 0.4 }),
    ]);

    expect(metrics).toMatchObject({ 'Top-1': { count: 0 }, 'Top-3': { count: 1 } });
  });

  it('counts a refused plant as a miss', () => {
    expect(computeMetrics([createOutcome('Aloe_vera')])['Top-3']).toEqual({ count: 0, total: 1 });
  });

  it('leaves non-plants and unlisted plants out of the accuracy', () => {
    const metrics = computeMetrics([createOutcome('not_a_plant'), createOutcome('Quercus_robur')]);

    expect(metrics['Top-1'].total).toBe(0);
  });

  it('counts a toxic plant only when no lookalike blocks the safe prefill', () => {
    const metrics = computeMetrics([
      createOutcome('Cycas_revoluta', { 'chamaedorea-elegans': 1, 'cycas-revoluta': 0 }),
      createOutcome('Cycas_revoluta', { 'chamaedorea-elegans': 0.9, 'cycas-revoluta': 0.1 }),
    ]);

    expect(metrics['Toxic plants with any suggestion prefilled safe']).toEqual({
      count: 1,
      total: 2,
    });
  });
});

describe('requestServerAnswer', () => {
  const identify = jest.fn().mockResolvedValue([{ speciesId: 'aloe-vera', probability: 1 }]);
  const server = setUpTestServer({ identifier: { isReady: () => true, identify } });

  it('retries when the server is busy', async () => {
    const directory = await writeLabeledPictures(createTemporaryDirectory(), 0);
    identify.mockRejectedValueOnce(new ApiError('server_busy', 'Busy.', { retryAfterSeconds: 1 }));

    const answer = await requestServerAnswer(
      server.url,
      path.join(directory, 'not_a_plant/drawing.jpg'),
    );

    expect(answer.suggestions).toMatchObject([{ speciesId: 'aloe-vera' }]);
  });
});
