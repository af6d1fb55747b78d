import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ModelIdentifier } from '../../backend/src/identify/modelIdentifier';
import { fitHeadFile } from '../../ml/src/fitting/fitHeadFile';
import { drawPicture, type PictureName } from './drawnPictures';
import { createTemporaryDirectory } from './temporaryDirectory';
import { buildTinyCheckpoint } from './tinyBackbone';

/** The palm drawing has two labels, a safe one and a toxic one, so its match is never certain. */
const LABELED_PICTURES: Record<string, PictureName> = {
  Monstera_deliciosa: 'monstera',
  Chlorophytum_comosum: 'spiderPlant',
  Chamaedorea_elegans: 'palm',
  Cycas_revoluta: 'palm',
  not_a_plant: 'nonPlant',
};

/** Writes one picture per label into `directory`, laid out as `ml:fit` expects, and returns it. */
export async function writeLabeledPictures(directory: string, variant: number): Promise<string> {
  for (const [label, name] of Object.entries(LABELED_PICTURES)) {
    await mkdir(path.join(directory, label), { recursive: true });
    await writeFile(path.join(directory, label, 'drawing.jpg'), await drawPicture(name, variant));
  }
  return directory;
}

/** Writes the tiny backbone and two sources of pictures, and returns the options to fit on them. */
export async function prepareTinyFit() {
  const directory = createTemporaryDirectory();
  const backbonePath = path.join(directory, 'backbone.pth');
  await writeFile(backbonePath, buildTinyCheckpoint());
  const photoDirectories = await Promise.all(
    [1, 5].map(variant => writeLabeledPictures(path.join(directory, `source-${variant}`), variant)),
  );
  const headPath = path.join(directory, 'head.bin');
  return { backbonePath, headPath, photoDirectories, cacheDirectory: directory, threadCount: 1 };
}

/**
 * Returns the real identifier on the tiny model, and pictures that it was not fitted on. `monstera`
 * (toxic) and `spiderPlant` (safe) are certain matches; `palm` is a safe parlor palm that could be
 * a toxic sago palm; `nonPlant` gets no suggestions. The caller closes the identifier.
 */
export async function createTinyIdentifier() {
  const options = await prepareTinyFit();
  await fitHeadFile(options);
  const identifier = new ModelIdentifier();
  await identifier.load(options);
  const pictures: Record<PictureName, Buffer> = {
    monstera: await drawPicture('monstera'),
    spiderPlant: await drawPicture('spiderPlant'),
    palm: await drawPicture('palm'),
    nonPlant: await drawPicture('nonPlant'),
  };
  return { identifier, pictures };
}
