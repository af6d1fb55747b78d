import { updateRecord } from '@sunsill/core';

import { removeBackground } from '../../api/cutout.service';
import { type AppThunk, commitEdits, deleteMedia, selectRecord, storeMedia } from '../../store';
import { classifyCutoutError } from './cutoutFailure';
import { cutoutRequestChanged, selectCutoutStatus } from './cutouts.slice';

/** Discards the result if the plant was deleted or its photo replaced during the request. */
function createCutout(plantId: string, photoFileName: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const base64 = await removeBackground(context, photoFileName);
    const cutoutFileName = `${context.createId()}.png`;
    const temporaryUri = await context.fileStore.writeTemporaryFile(cutoutFileName, base64);
    await dispatch(storeMedia(temporaryUri, cutoutFileName));

    const records = await dispatch(
      commitEdits(state => {
        const isCurrent = selectRecord(state, 'plant', plantId)?.photoFileName === photoFileName;
        return isCurrent ? [updateRecord('plant', plantId, { cutoutFileName })] : [];
      }),
    );
    if (records.length === 0) await dispatch(deleteMedia([cutoutFileName]));
  };
}

/**
 * Sends the plant's photo to the server only if the plant is displayed as a photo and has neither
 * a cutout nor a running request. Never rejects: a failure is recorded in the store.
 */
export function requestCutout(plantId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const plant = selectRecord(getState(), 'plant', plantId);
    if (!plant?.photoFileName || selectCutoutStatus(getState(), plant) !== 'failed') return;

    const { photoFileName } = plant;
    dispatch(cutoutRequestChanged({ photoFileName, isRunning: true }));
    try {
      await dispatch(createCutout(plantId, photoFileName));
      dispatch(cutoutRequestChanged({ photoFileName, isRunning: false }));
    } catch (error) {
      const failure = classifyCutoutError(error);
      dispatch(cutoutRequestChanged({ photoFileName, isRunning: false, failure }));
    }
  };
}
