import type { DataSource, EntityManager, FindOneOptions } from 'typeorm';

import { ApiError } from '../http/apiError';
import { AccountEntity, type AccountRow } from './account.entity';

/** Throws `unauthorized` if the account was deleted after the request was authenticated. */
export async function readAccount(
  manager: EntityManager,
  accountId: string,
  lock?: FindOneOptions['lock'],
): Promise<AccountRow> {
  const account = await manager.findOne(AccountEntity, { where: { id: accountId }, lock });
  if (!account) throw new ApiError('unauthorized', 'The account has been deleted.');
  return account;
}

/**
 * Runs `operation` in a transaction that holds the account's row lock. It serializes the writes to
 * an account's records and files across all server instances.
 */
export function runWithAccountLock<Result>(
  dataSource: DataSource,
  accountId: string,
  operation: (manager: EntityManager, account: AccountRow) => Promise<Result>,
): Promise<Result> {
  return dataSource.transaction(async manager => {
    const account = await readAccount(manager, accountId, { mode: 'for_no_key_update' });
    return operation(manager, account);
  });
}
