import { Any, IsNull, LessThan } from 'typeorm';

import { runWithAccountLock } from '../account/accountLock';
import type { AppDependencies } from '../app/dependencies';
import { MediaFileEntity } from './media.entity';

const UNREFERENCED_UPLOAD_LIFETIME_MS = 7 * 86_400_000;

const RELEASED_STATE = { referenceCount: 0, byteCount: IsNull() };

/**
 * Deletes the account's released files and their rows. A release is committed before its file is
 * deleted, so no crash leaves a row that reports a deleted file as stored.
 */
export function purgeReleasedMedia(
  { dataSource, mediaStore }: AppDependencies,
  accountId: string,
): Promise<void> {
  return runWithAccountLock(dataSource, accountId, async manager => {
    const rows = await manager.findBy(MediaFileEntity, { accountId, ...RELEASED_STATE });
    await Promise.all(rows.map(({ fileName }) => mediaStore.deleteFile(accountId, fileName)));
    const fileNames = rows.map(row => row.fileName);
    await manager.delete(MediaFileEntity, { accountId, fileName: Any(fileNames) });
  });
}

/** Releases uploads whose record never arrived, and finishes any purge that was interrupted. */
export async function deleteUnreferencedMedia(dependencies: AppDependencies): Promise<void> {
  const { manager } = dependencies.dataSource;
  const cutoff = new Date(Date.now() - UNREFERENCED_UPLOAD_LIFETIME_MS);
  await manager.update(
    MediaFileEntity,
    { referenceCount: 0, uploadedAt: LessThan(cutoff) },
    { byteCount: null },
  );

  const releasedRows = await manager.findBy(MediaFileEntity, RELEASED_STATE);
  for (const accountId of new Set(releasedRows.map(row => row.accountId))) {
    await purgeReleasedMedia(dependencies, accountId);
  }
}
