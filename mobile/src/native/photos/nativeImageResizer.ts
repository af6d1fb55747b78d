import Resizer from '@bam.tech/react-native-image-resizer';

import type { ImageResizer } from '../../platform/ImageResizer';

/** Added to the EXIF orientation, which the library applies itself. */
const EXTRA_ROTATION_DEGREES = 0;
/** null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
/** Metadata includes the GPS position. */
const KEEP_METADATA = false;

export const nativeImageResizer: ImageResizer = {
  async resizeImage(uri, { maxEdgePixels, format, quality }) {
    const image = await Resizer.createResizedImage(
      uri,
      maxEdgePixels,
      maxEdgePixels,
      format,
      quality,
      EXTRA_ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return image.uri;
  },
};
