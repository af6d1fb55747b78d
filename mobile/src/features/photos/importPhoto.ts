import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PIXELS } from '@sunsill/core';

import { type AppThunk, storeMedia } from '../../store';
import { importSettled, importStarted } from './photoImport.slice';

/**
 * Stores an upright, resized JPEG copy without metadata and returns its file name.
 * If no record references the file by the next launch, it is deleted.
 */
export function importPhoto(sourceUri: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { createId, imageResizer }) => {
    dispatch(importStarted());
    try {
      const resizedUri = await imageResizer.resizeImage(sourceUri, {
        maxEdgePixels: PHOTO_MAX_EDGE_PIXELS,
        format: 'JPEG',
        quality: PHOTO_JPEG_QUALITY,
      });
      const fileName = `${createId()}.jpg`;
      await dispatch(storeMedia(resizedUri, fileName));
      return fileName;
    } finally {
      dispatch(importSettled());
    }
  };
}
