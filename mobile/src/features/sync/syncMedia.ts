import { downloadMedia, fetchMissingMedia, uploadMedia } from '../../api/media.service';
import {
  CLEAR_MISSING_MEDIA_STATEMENT,
  createAddMissingMediaStatement,
  createRemoveMissingMediaStatement,
} from '../../data/missingMedia.repository';
import { type AppThunk, storeMedia } from '../../store';
import { type ActiveSession, runInSession, writeInSession } from './activeSession';
import { loadPendingMedia } from './snapshot.thunks';
import { mediaDownloaded, mediaUploaded, selectIsSignedIn, selectSyncState } from './sync.slice';
import { transferFiles } from './transferFiles';

/** Uploads the files that the server lacks, then downloads those that this device lacks. */
export function syncMedia(session: ActiveSession): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    async function uploadFile(fileName: string) {
      await uploadMedia(context, session.token, fileName);
      await writeInSession(context, session, [createRemoveMissingMediaStatement(fileName)]);
      dispatch(mediaUploaded());
    }

    async function downloadFile(fileName: string) {
      const temporaryUri = await downloadMedia(context, session.token, fileName);
      await runInSession(context, session, () =>
        temporaryUri === null
          ? context.database.batch([createAddMissingMediaStatement(fileName)])
          : dispatch(storeMedia(temporaryUri, fileName)),
      );
      dispatch(mediaDownloaded());
    }

    const missingFileNames = await fetchMissingMedia(context.apiClient, session.token);
    await writeInSession(context, session, [
      CLEAR_MISSING_MEDIA_STATEMENT,
      ...missingFileNames.map(createAddMissingMediaStatement),
    ]);

    // A requested run goes first, so that edits never wait behind photos. It resumes the transfers.
    const shouldStop = () =>
      selectSyncState(getState()).isRequested || !selectIsSignedIn(getState());
    const { uploads, downloads } = await dispatch(loadPendingMedia());
    const errors = [
      ...(await transferFiles(uploads, uploadFile, shouldStop)),
      ...(await transferFiles(downloads, downloadFile, shouldStop)),
    ];
    if (errors.length > 0) throw errors[0];
  };
}
