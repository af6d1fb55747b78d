import { drawPicture } from '../../../../test/support/drawnPictures';
import { createSolidImage } from '../../../../test/support/photoRequests';
import {
  copyWithOrientation,
  ROTATED_OR_MIRRORED_ORIENTATIONS,
} from '../../../../test/support/pictureCopies';
import { inspectPhoto } from '../../images/photo';
import { extractViewFeatures } from '../viewFeatures';
import { renderCropView, renderFullView } from '../views';

const OFF_CENTER_BOUNDS = { left: 0.1, top: 0.4, right: 0.6, bottom: 0.95 };

function computeMeanDifference({ pixels }, other) {
  return (
    pixels.reduce((sum, value, index) => sum + Math.abs(value - other.pixels[index]), 0) /
    pixels.length
  );
}

describe.each([
  ['the full view', renderFullView],
  ['the crop view', photo => renderCropView(photo, OFF_CENTER_BOUNDS)],
])('%s', (_name, renderView) => {
  it.each(ROTATED_OR_MIRRORED_ORIENTATIONS)('applies EXIF orientation %i', async orientation => {
    const picture = await drawPicture('monstera');
    const expected = await renderView(await inspectPhoto(picture));

    const view = await renderView(
      await inspectPhoto(await copyWithOrientation(picture, orientation)),
    );

    expect(computeMeanDifference(view, expected)).toBeLessThan(3);
  });

  it('shows transparency as white', async () => {
    const picture = await createSolidImage(64, 48, 'transparent').png().toBuffer();

    const { pixels } = await renderView(await inspectPhoto(picture));

    expect(new Set(pixels)).toEqual(new Set([255]));
  });
});

describe('extractViewFeatures', () => {
  /** Runs a fake backbone with 8 × 8 patches, of which `isPlant` selects those like the class token. */
  async function findPlantBounds(isPlant) {
    const classToken = Float32Array.of(1, 0);
    const patchTokens = Array.from({ length: 64 }, (_, index) =>
      isPlant(index % 8, Math.floor(index / 8)) ? classToken : Float32Array.of(0, 1),
    );
    const backbone = async () => ({ classToken, patchTokens });
    return (await extractViewFeatures(backbone, { width: 112, height: 112 })).plantBounds;
  }

  it('bounds the patches that resemble the class token', async () => {
    const bounds = await findPlantBounds((column, row) => column >= 4 && row >= 2 && row < 6);

    expect(bounds).toEqual({ left: 0.5, top: 0.25, right: 1, bottom: 0.75 });
  });

  it('bounds the whole view when all patches are equal', async () => {
    expect(await findPlantBounds(() => true)).toEqual({ left: 0, top: 0, right: 1, bottom: 1 });
  });

  it('widens the bounds of a single patch to a quarter of the view', async () => {
    const { left, right } = await findPlantBounds((column, row) => column === 3 && row === 3);

    expect(right - left).toBe(0.25);
  });
});
