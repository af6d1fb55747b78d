import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import cors from 'cors';
import express from 'express';

import { createApp } from '../../backend/src/app/createApp';
import type { AppDependencies } from '../../backend/src/app/dependencies';
import { createLogger } from '../../backend/src/app/logger';
import { parseSettings, type Settings } from '../../backend/src/app/settings';
import { openDatabase } from '../../backend/src/database/dataSource';
import { startHttpServer } from '../../backend/src/http/httpServer';
import { createTestDatabase } from './testDatabase';

const UNREACHED_LIMIT = '1000000';

export interface TestServerOptions extends Partial<Omit<AppDependencies, 'settings'>> {
  settings?: Partial<Settings>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real app on a free loopback port, with its own database and directories. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'sunsill-'));
  const settings = {
    ...parseSettings({
      DATABASE_URL: database.url,
      SECRET_KEY: randomBytes(32).toString('hex'),
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
      MODEL_DIRECTORY: path.join(directory, 'models'),
      REFERENCE_PHOTO_DIRECTORY: path.join(directory, 'reference-photos'),
      MEDIA_DIRECTORY: path.join(directory, 'media'),
      IDENTIFY_PER_MINUTE: UNREACHED_LIMIT,
      CUTOUT_PER_MINUTE: UNREACHED_LIMIT,
      SIGN_IN_PER_HOUR: UNREACHED_LIMIT,
      ACCOUNT_REQUESTS_PER_MINUTE: UNREACHED_LIMIT,
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'Sunsill <hello@sunsill.example>',
    }),
    ...options.settings,
  };
  const dataSource = await openDatabase(settings);
  const logger = createLogger(settings.LOG_LEVEL);
  const app = createApp({ dataSource, logger, canIdentify: () => false, ...options, settings });
  const httpServer = await startHttpServer(express().use(cors(), app), {
    host: settings.HOST,
    port: settings.PORT,
  });

  return {
    url: `http://${settings.HOST}:${httpServer.port}`,
    port: httpServer.port,
    settings,
    dataSource,
    logger,
    async close() {
      await httpServer.close(0);
      await dataSource.destroy();
      await database.drop();
      await rm(directory, { recursive: true });
    },
  };
}
