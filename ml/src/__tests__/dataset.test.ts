import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { writeLabeledPictures } from '../../../test/support/tinyIdentifier';
import { listLabeledPhotos } from '../dataset/labeledPhotos';
import { parseLabel } from '../dataset/labels';

describe('parseLabel', () => {
  it.each(['Dracaena_trifasciata', 'dracaena trifasciata ', 'Sansevieria_trifasciata'])(
    'accepts only the snake plant for "%s"',
    name => {
      expect(parseLabel(name).acceptedSpeciesIds).toEqual(['dracaena-trifasciata']);
    },
  );

  it('accepts any species of a genus label', () => {
    expect(parseLabel('Monstera_sp').acceptedSpeciesIds).toEqual(
      expect.arrayContaining(['monstera-deliciosa', 'monstera-adansonii']),
    );
  });

  it.each([
    ['Spathiphyllum_sp', 'spathiphyllum'],
    ['Monstera_sp', 'monstera-deliciosa'],
  ])('makes %s an example of %s', (name, speciesId) => {
    expect(parseLabel(name).speciesId).toBe(speciesId);
  });

  it('accepts no answer for a species outside the catalog', () => {
    expect(parseLabel('Monstera_egregia')).toMatchObject({ isPlant: true, acceptedSpeciesIds: [] });
  });
});

describe('listLabeledPhotos', () => {
  let directory;
  beforeEach(async () => {
    directory = await writeLabeledPictures(path.join(createTemporaryDirectory(), 'fit'), 0);
  });

  it('takes sources from the manifest beside the directory', async () => {
    writeFileSync(
      path.join(directory, '../manifest.tsv'),
      'file\tsource\r\nfit/not_a_plant/drawing.jpg\tshop\r\n',
    );

    const photos = await listLabeledPhotos([directory]);

    expect(photos.filter(({ source }) => source === 'shop')).toMatchObject([
      { label: { isPlant: false } },
    ]);
  });

  it('ignores hidden files and files that are not photos', async () => {
    const expected = await listLabeledPhotos([directory]);
    writeFileSync(path.join(directory, 'not_a_plant/._drawing.jpg'), '');
    writeFileSync(path.join(directory, 'not_a_plant/notes.txt'), '');

    expect(await listLabeledPhotos([directory])).toEqual(expected);
  });

  it('names a directory that has no labeled photos', async () => {
    const labelDirectory = path.join(directory, 'not_a_plant');

    await expect(listLabeledPhotos([labelDirectory])).rejects.toThrow(labelDirectory);
  });
});
