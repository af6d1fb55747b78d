import { type AccountLink, readAccountLink } from '../../data/accountLink.repository';
import { readReferencedMedia } from '../../data/media.repository';
import { readMissingMedia } from '../../data/missingMedia.repository';
import { countOutboxEntries } from '../../data/outbox.repository';
import { type AppThunk, selectIsMediaStored } from '../../store';
import { snapshotRead } from './sync.slice';

/** Copies the account link and the size of the outbox into the store. */
export function loadAccountLink(): AppThunk<Promise<AccountLink | null>> {
  return (dispatch, _getState, { database, writeLock }) =>
    writeLock.runExclusive(async () => {
      const link = await readAccountLink(database);
      dispatch(snapshotRead({ link, changeCount: await countOutboxEntries(database) }));
      return link;
    });
}

/**
 * Lists the files to transfer and copies their counts into the store. A file that neither this
 * device nor the server has is in neither list: another device has yet to upload it.
 */
export function loadPendingMedia(): AppThunk<Promise<{ uploads: string[]; downloads: string[] }>> {
  return async (dispatch, getState, { database }) => {
    const referenced = await readReferencedMedia(database);
    const missingOnServer = await readMissingMedia(database);
    const isOnDevice = (fileName: string) => selectIsMediaStored(getState(), fileName);

    const uploads = referenced.filter(name => isOnDevice(name) && missingOnServer.has(name));
    const downloads = referenced.filter(name => !isOnDevice(name) && !missingOnServer.has(name));
    dispatch(snapshotRead({ uploadCount: uploads.length, downloadCount: downloads.length }));
    return { uploads, downloads };
  };
}
