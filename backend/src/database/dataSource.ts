import pg from 'pg';
import { DataSource } from 'typeorm';

import { AccountEntity, IdentityEntity } from '../account/account.entity';
import type { Settings } from '../app/settings';
import {
  EmailChallengeEntity,
  NonceEntity,
  SessionEntity,
  UsedIdentityTokenEntity,
} from '../auth/auth.entity';
import { MediaFileEntity } from '../media/media.entity';
import { RateLimitEntity } from '../rate-limit/rateLimit.entity';
import { RecordEntity, RevisionRangeEntity } from '../sync/sync.entity';
import { CreateTables1799366400000 } from './migrations/1799366400000-CreateTables';

const ENTITIES = [
  AccountEntity,
  EmailChallengeEntity,
  IdentityEntity,
  MediaFileEntity,
  NonceEntity,
  RateLimitEntity,
  RecordEntity,
  RevisionRangeEntity,
  SessionEntity,
  UsedIdentityTokenEntity,
];

const MIGRATION_LOCK_ID = 1;

/** Also bounds the wait for a free connection of the pool. */
const CONNECT_TIMEOUT_MS = 20_000;

/** TCP keep-alive detects a database that disappears without closing its connections. */
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Releases the row locks of an instance that lost its connection inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Holds an advisory lock, so that of two instances starting together only one migrates. */
async function runMigrations(dataSource: DataSource): Promise<void> {
  const lockConnection = dataSource.createQueryRunner();
  await lockConnection.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
  await dataSource.runMigrations();
  await lockConnection.query('SELECT pg_advisory_unlock($1)', [MIGRATION_LOCK_ID]);
  await lockConnection.release();
}

/** Connects to `DATABASE_URL` and applies pending migrations. */
export async function openDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
): Promise<DataSource> {
  const dataSource = await new DataSource({
    type: 'postgres',
    driver: pg,
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    parseInt8: true,
    installExtensions: false,
    extra: {
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    entities: ENTITIES,
    migrations: [CreateTables1799366400000],
  }).initialize();

  try {
    await runMigrations(dataSource);
    return dataSource;
  } catch (error) {
    await dataSource.destroy();
    throw error;
  }
}
