import { EntitySchema } from 'typeorm';

interface ExpiringTokenRow {
  tokenHash: string;
  expiresAt: Date;
}

const expiringTokenColumns = {
  tokenHash: { name: 'token_hash', type: 'text', primary: true },
  expiresAt: { name: 'expires_at', type: 'timestamptz' },
} as const;

export interface SessionRow extends ExpiringTokenRow {
  accountId: string;
}

export const SessionEntity = new EntitySchema<SessionRow>({
  name: 'sessions',
  columns: { ...expiringTokenColumns, accountId: { name: 'account_id', type: 'uuid' } },
});

/** Nonces that were issued and are not yet used. */
export const NonceEntity = new EntitySchema<ExpiringTokenRow>({
  name: 'nonces',
  columns: expiringTokenColumns,
});

export const UsedIdentityTokenEntity = new EntitySchema<ExpiringTokenRow>({
  name: 'used_identity_tokens',
  columns: expiringTokenColumns,
});

export interface EmailChallengeRow {
  email: string;
  id: string;
  codeHash: Buffer;
  attemptCount: number;
  expiresAt: Date;
}

export const EmailChallengeEntity = new EntitySchema<EmailChallengeRow>({
  name: 'email_challenges',
  columns: {
    email: { type: 'text', primary: true },
    id: { type: 'uuid' },
    codeHash: { name: 'code_hash', type: 'bytea' },
    attemptCount: { name: 'attempt_count', type: 'integer' },
    expiresAt: expiringTokenColumns.expiresAt,
  },
});
