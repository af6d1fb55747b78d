import { decodePhoto, type Photo } from '../images/photo';
import { type Bounds, convertToRegion, type ImageSize } from '../models/bounds';
import { readRgbImage, type RgbImage } from '../models/rgbImage';
import { PATCH_SIZE } from './backbone/transformerGraph';

const FULL_VIEW_PATCH_COUNT = 256;
const CROP_VIEW_PATCH_COUNT = 700;
const MAX_ASPECT_RATIO = 2;

/** Returns resize options for about `patchCount` whole patches in the shape of the source. */
function getViewSize(source: ImageSize, patchCount: number) {
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(1 / MAX_ASPECT_RATIO, source.width / source.height),
  );
  const columnCount = Math.round(Math.sqrt(patchCount * aspectRatio));
  const rowCount = Math.round(patchCount / columnCount);
  return { width: columnCount * PATCH_SIZE, height: rowCount * PATCH_SIZE, fit: 'fill' } as const;
}

/** The whole photo at low resolution. */
export function renderFullView(photo: Photo): Promise<RgbImage> {
  const size = getViewSize(photo, FULL_VIEW_PATCH_COUNT);
  return decodePhoto(photo, image => readRgbImage(image.resize(size)));
}

/** The plant alone at higher resolution, mirrored so that its errors differ from the full view's. */
export function renderCropView(photo: Photo, plantBounds: Bounds): Promise<RgbImage> {
  const region = convertToRegion(plantBounds, photo);
  const size = getViewSize(region, CROP_VIEW_PATCH_COUNT);
  return decodePhoto(photo, image => readRgbImage(image.extract(region).resize(size).flop()));
}
