import type { SignInProvider } from '@sunsill/core';
import { EntitySchema } from 'typeorm';

export interface AccountRow {
  id: string;
  email: string | null;
  /** The revision of the account's most recently written record. */
  revision: number;
  recordCount: number;
  createdAt: Date;
}

export const AccountEntity = new EntitySchema<AccountRow>({
  name: 'accounts',
  columns: {
    id: { type: 'uuid', primary: true },
    email: { type: 'text', nullable: true },
    revision: { type: 'bigint', default: 0 },
    recordCount: { name: 'record_count', type: 'integer', default: 0 },
    createdAt: { name: 'created_at', type: 'timestamptz', createDate: true },
  },
});

/** One way of signing in to an account. For the `email` provider, `subject` is the address. */
export interface IdentityKey {
  provider: SignInProvider;
  subject: string;
}

interface IdentityRow extends IdentityKey {
  accountId: string;
  encryptedRefreshToken: string | null;
}

export const IdentityEntity = new EntitySchema<IdentityRow>({
  name: 'identities',
  columns: {
    provider: { type: 'text', primary: true },
    subject: { type: 'text', primary: true },
    accountId: { name: 'account_id', type: 'uuid' },
    encryptedRefreshToken: { name: 'encrypted_refresh_token', type: 'text', nullable: true },
  },
});
