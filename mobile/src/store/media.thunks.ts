import { deleteMediaFiles, writeMediaFile } from '../data/media.repository';
import { mediaDeleted, mediaStored } from './media.slice';
import type { AppThunk } from './types';

/** Each file belongs to one record: it is deleted as soon as that record stops referencing it. */
export function storeMedia(temporaryUri: string, fileName: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await writeMediaFile(context, temporaryUri, fileName);
    dispatch(mediaStored([fileName]));
  };
}

export function deleteMedia(fileNames: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStore }) => {
    if (fileNames.length === 0) return;
    dispatch(mediaDeleted(fileNames));
    await deleteMediaFiles(fileStore, fileNames);
  };
}
