import { MISSING_MEDIA_PAGE_SIZE, type MissingMediaResponse } from '@sunsill/core';
import { type EntityManager, IsNull, MoreThan, Not } from 'typeorm';

import { runWithAccountLock } from '../account/accountLock';
import type { AppDependencies } from '../app/dependencies';
import { ApiError } from '../http/apiError';
import { MediaFileEntity } from './media.entity';

/** The least that a file counts against the quota, which thereby also bounds the file count. */
const MIN_QUOTA_BYTES_PER_FILE = 20_000;

async function checkQuota(
  manager: EntityManager,
  accountId: string,
  quotaMegabytes: number,
): Promise<void> {
  const [{ usedBytes }] = await manager.query<[{ usedBytes: number }]>(
    `SELECT sum(greatest(byte_count, $2)) AS "usedBytes" FROM media_files
     WHERE account_id = $1 AND byte_count IS NOT NULL`,
    [accountId, MIN_QUOTA_BYTES_PER_FILE],
  );
  if (usedBytes <= quotaMegabytes * 1_000_000) return;
  throw new ApiError(
    'quota_exceeded',
    `The account's media quota of ${quotaMegabytes} MB is full.`,
  );
}

/** Stores a file once. Files are immutable, so a repeated upload changes nothing. */
export function saveMediaFile(
  { dataSource, mediaStore, settings }: AppDependencies,
  accountId: string,
  fileName: string,
  bytes: Buffer,
): Promise<void> {
  const key = { accountId, fileName };
  return runWithAccountLock(dataSource, accountId, async manager => {
    if (await manager.existsBy(MediaFileEntity, { ...key, byteCount: Not(IsNull()) })) return;

    const upload = { ...key, byteCount: bytes.length, uploadedAt: new Date() };
    await manager.upsert(MediaFileEntity, upload, ['accountId', 'fileName']);
    await checkQuota(manager, accountId, settings.MEDIA_QUOTA_MEGABYTES);
    await mediaStore.writeFile(accountId, fileName, bytes);
  });
}

export async function readMediaFile(
  { dataSource, mediaStore }: AppDependencies,
  accountId: string,
  fileName: string,
): Promise<Buffer> {
  const bytes = await mediaStore.readFile(accountId, fileName);
  if (bytes) return bytes;

  // If the store has lost the file, marking it as missing makes another device upload it again.
  await dataSource.manager.update(MediaFileEntity, { accountId, fileName }, { byteCount: null });
  throw new ApiError('not_found', 'The account has no media file with this name.');
}

/** Marks as stored those of `fileNames` that the store has. Returns true if there are any. */
async function recoverStoredFiles(
  { dataSource, mediaStore }: AppDependencies,
  accountId: string,
  fileNames: string[],
): Promise<boolean> {
  let hasRecoveredFiles = false;
  for (const fileName of fileNames) {
    const byteCount = await mediaStore.readFileSize(accountId, fileName);
    if (byteCount === null) continue;
    const criteria = { accountId, fileName, referenceCount: MoreThan(0) };
    await dataSource.manager.update(MediaFileEntity, criteria, { byteCount });
    hasRecoveredFiles = true;
  }
  return hasRecoveredFiles;
}

/** Lists one page of the files that live records reference and the store lacks. */
export async function listMissingMedia(
  dependencies: AppDependencies,
  accountId: string,
  afterFileName = '',
): Promise<MissingMediaResponse> {
  const rows = await dependencies.dataSource.manager.find(MediaFileEntity, {
    where: {
      accountId,
      fileName: MoreThan(afterFileName),
      referenceCount: MoreThan(0),
      byteCount: IsNull(),
    },
    order: { fileName: 'ASC' },
    take: MISSING_MEDIA_PAGE_SIZE + 1,
  });
  const fileNames = rows.slice(0, MISSING_MEDIA_PAGE_SIZE).map(row => row.fileName);

  // Rows are stale after a storage outage or a database restore, and no device downloads a listed file.
  if (await recoverStoredFiles(dependencies, accountId, fileNames)) {
    return listMissingMedia(dependencies, accountId, afterFileName);
  }
  return { fileNames, hasMore: rows.length > MISSING_MEDIA_PAGE_SIZE };
}
