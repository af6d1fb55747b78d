import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import sharp from 'sharp';

import { decodeHead } from '../../../backend/src/identify/head/headFile';
import { predictSpecies } from '../../../backend/src/identify/head/prediction';
import { computeProbabilities } from '../../../backend/src/identify/head/scoring';
import { drawPicture } from '../../../test/support/drawnPictures';
import { createSolidImage } from '../../../test/support/photoRequests';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { prepareTinyFit } from '../../../test/support/tinyIdentifier';
import { splitIntoFolds } from '../fitting/crossValidation';
import { fitFeatureWeights } from '../fitting/featureWeights';
import { fitHeadFile } from '../fitting/fitHeadFile';

function writePhoto(directory, label, bytes) {
  const filePath = path.join(directory, label, 'added.jpg');
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, bytes);
  return filePath;
}

describe('fitHeadFile', () => {
  let options;
  beforeEach(async () => {
    options = await prepareTinyFit();
  });

  it('writes a head that predicts what the fitted one does', async () => {
    const { head, photos } = await fitHeadFile(options);
    const embeddings = [photos[0].fullEmbedding];
    const [expected] = predictSpecies(head, embeddings).candidates;

    const { candidates } = predictSpecies(decodeHead(readFileSync(options.headPath)), embeddings);

    expect(candidates[0]).toEqual({
      ...expected,
      probability: expect.closeTo(expected.probability),
    });
  });

  it('writes the same bytes again from cached embeddings', async () => {
    await fitHeadFile(options);
    const firstBytes = readFileSync(options.headPath);

    await fitHeadFile(options);

    expect(readFileSync(options.headPath).equals(firstBytes)).toBe(true);
  });

  it('learns a catalog species from one added photo', async () => {
    const picture = await createSolidImage(64, 48, 'crimson').jpeg().toBuffer();
    const filePath = writePhoto(options.photoDirectories[0], 'Aloe_vera', picture);

    const { head, photos } = await fitHeadFile(options);

    const { cropEmbedding } = photos.find(photo => photo.filePath === filePath);
    expect(predictSpecies(head, [cropEmbedding]).candidates[0].speciesId).toBe('aloe-vera');
  });

  it('leaves out a resized copy of an excluded photo', async () => {
    const excludedDirectory = createTemporaryDirectory();
    const copy = await sharp(await drawPicture('monstera', 1))
      .resize(200)
      .toBuffer();
    writePhoto(excludedDirectory, 'Monstera_deliciosa', copy);

    const { photos } = await fitHeadFile({ ...options, excludedDirectories: [excludedDirectory] });

    const labels = photos
      .filter(({ source }) => source === options.photoDirectories[0])
      .map(({ label }) => label.name);
    expect(labels).toContain('not a plant');
    expect(labels).not.toContain('monstera-deliciosa');
  });

  it('fits on a single source, without cross-validation', async () => {
    const { head, heldOutPhotos } = await fitHeadFile({
      ...options,
      photoDirectories: options.photoDirectories.slice(1),
    });

    expect(heldOutPhotos).toEqual([]);
    expect(head.species).toHaveLength(4);
  });

  it('names a photo that cannot be decoded', async () => {
    const filePath = writePhoto(options.photoDirectories[0], 'Aloe_vera', 'text');

    await expect(fitHeadFile(options)).rejects.toThrow(filePath);
  });

  it('requires photos without a plant', async () => {
    for (const directory of options.photoDirectories)
      rmSync(path.join(directory, 'not_a_plant'), { recursive: true });

    await expect(fitHeadFile(options)).rejects.toThrow('not_a_plant');
  });
});

describe('splitIntoFolds', () => {
  it('puts each source in exactly one fold', () => {
    fc.assert(
      fc.property(
        fc.array(fc.record({ source: fc.nat(20).map(String) }), { size: 'medium' }),
        photos => {
          const listSources = group => [...new Set(group.map(({ source }) => source))];

          expect(splitIntoFolds(photos).flatMap(listSources).sort()).toEqual(
            listSources(photos).sort(),
          );
        },
      ),
    );
  });
});

describe('fitFeatureWeights', () => {
  it('makes the confidence equal the observed accuracy', () => {
    const features = fitFeatureWeights([]).map(() => Float32Array.of(0.1, 0));

    const weights = fitFeatureWeights([
      { features, targets: Float32Array.of(1, 0), weight: 700 },
      { features, targets: Float32Array.of(0, 1), weight: 300 },
    ]);

    expect(computeProbabilities(features, weights)[0]).toBeCloseTo(0.7);
  });
});
