import { randomUUID } from 'node:crypto';

import type { Account, DeleteAccountResponse } from '@sunsill/core';
import type { DataSource, EntityManager } from 'typeorm';

import type { AppDependencies } from '../app/dependencies';
import { AccountEntity, IdentityEntity, type IdentityKey } from './account.entity';
import { readAccount, runWithAccountLock } from './accountLock';
import { revokeAppleToken } from './appleToken.service';

export interface VerifiedIdentity extends IdentityKey {
  email: string | null;
  /** True only if the provider guarantees that the user currently controls `email`. */
  isEmailTrusted: boolean;
}

/** Also locks `key` until the transaction ends, so concurrent first sign-ins make one account. */
async function lockAndFindAccountId(manager: EntityManager, key: IdentityKey) {
  await manager.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [
    key.provider,
    key.subject,
  ]);
  return (await manager.findOneBy(IdentityEntity, key))?.accountId;
}

/** Returns the account that owns the identity's trusted address, or else a new account. */
async function chooseAccountId(manager: EntityManager, identity: VerifiedIdentity) {
  const { email, isEmailTrusted } = identity;
  const emailKey: IdentityKey | null =
    email && isEmailTrusted ? { provider: 'email', subject: email } : null;
  const ownerId = emailKey && (await lockAndFindAccountId(manager, emailKey));
  if (ownerId) return ownerId;

  const accountId = randomUUID();
  await manager.insert(AccountEntity, { id: accountId, email });
  if (emailKey) await manager.insert(IdentityEntity, { ...emailKey, accountId });
  return accountId;
}

export function findOrCreateAccount(
  dataSource: DataSource,
  identity: VerifiedIdentity,
): Promise<Account> {
  const key = { provider: identity.provider, subject: identity.subject };
  return dataSource.transaction(async manager => {
    let accountId = await lockAndFindAccountId(manager, key);
    if (!accountId) {
      accountId = await chooseAccountId(manager, identity);
      if (key.provider !== 'email') await manager.insert(IdentityEntity, { ...key, accountId });
    }
    const { id, email } = await readAccount(manager, accountId);
    return { id, email };
  });
}

export async function findAccountIdByEmail(dataSource: DataSource, email: string) {
  const key: IdentityKey = { provider: 'email', subject: email };
  return (await dataSource.manager.findOneBy(IdentityEntity, key))?.accountId;
}

/** Deletes the account's files and, by cascade, its identities, sessions, records and media rows. */
export async function deleteAccount(
  dependencies: AppDependencies,
  accountId: string,
): Promise<DeleteAccountResponse> {
  const { dataSource, mediaStore } = dependencies;
  const appleIdentities = await dataSource.manager.findBy(IdentityEntity, {
    accountId,
    provider: 'apple',
  });
  const revocationResults = await Promise.all(
    appleIdentities.map(identity => revokeAppleToken(dependencies, identity.encryptedRefreshToken)),
  );

  await runWithAccountLock(dataSource, accountId, async manager => {
    await manager.delete(AccountEntity, { id: accountId });
    // Before the commit: if this fails, the account still exists and the request can be repeated.
    await mediaStore.deleteAccountFiles(accountId);
  });
  return { needsManualAppleRevocation: revocationResults.includes(false) };
}
