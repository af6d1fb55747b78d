import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTables1799366400000 implements MigrationInterface {
  readonly name = 'CreateTables1799366400000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE accounts (
        id uuid PRIMARY KEY,
        email text,
        revision bigint NOT NULL DEFAULT 0,
        record_count integer NOT NULL DEFAULT 0,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE identities (
        provider text NOT NULL,
        subject text NOT NULL,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        encrypted_refresh_token text,
        PRIMARY KEY (provider, subject)
      );
      CREATE INDEX identities_by_account ON identities (account_id);

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX sessions_by_account ON sessions (account_id);

      CREATE TABLE email_challenges (
        email text PRIMARY KEY,
        id uuid NOT NULL UNIQUE,
        code_hash bytea NOT NULL,
        attempt_count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE nonces (
        token_hash text PRIMARY KEY,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE used_identity_tokens (
        token_hash text PRIMARY KEY,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE records (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        id uuid NOT NULL,
        kind text NOT NULL,
        revision bigint NOT NULL,
        record json NOT NULL,
        PRIMARY KEY (account_id, id, kind)
      );
      -- Every revision is positive. The predicate keeps lookups by id off this index.
      CREATE UNIQUE INDEX records_by_revision ON records (account_id, revision) WHERE revision > 0;

      CREATE TABLE revision_ranges (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        first_revision bigint NOT NULL,
        last_revision bigint NOT NULL,
        PRIMARY KEY (account_id, last_revision)
      );

      CREATE TABLE media_files (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        file_name text COLLATE "C" NOT NULL,
        reference_count integer NOT NULL DEFAULT 0,
        byte_count integer,
        uploaded_at timestamptz,
        PRIMARY KEY (account_id, file_name)
      );
      CREATE INDEX media_files_not_stored ON media_files (account_id, file_name)
        WHERE byte_count IS NULL;
      CREATE INDEX media_files_unreferenced ON media_files (uploaded_at) WHERE reference_count = 0;

      -- Unlogged: counting a request costs no disk flush, and a crash only resets the counters.
      CREATE UNLOGGED TABLE rate_limits (
        key text PRIMARY KEY,
        points integer NOT NULL,
        expire bigint
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE rate_limits, media_files, revision_ranges, records, used_identity_tokens, nonces,
        email_challenges, sessions, identities, accounts
    `);
  }
}
