import { type AppThunk, storeMedia } from '@sunsill/mobile/src/store';

import { createSolidJpeg } from './photoRequests';

/** Stores `jpeg`, or a single-color image, in the media directory and returns its file name. */
export function storeTestPhoto(jpeg?: Buffer): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { createId, fileStore }) => {
    const fileName = `${createId()}.jpg`;
    const base64 = (jpeg ?? (await createSolidJpeg())).toString('base64');
    await dispatch(storeMedia(await fileStore.writeTemporaryFile(fileName, base64), fileName));
    return fileName;
  };
}
