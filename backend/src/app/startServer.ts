import type { Express } from 'express';

import { scheduleCleanup } from '../cleanup/cleanup.service';
import { openDatabase } from '../database/dataSource';
import { type HttpServer, startHttpServer } from '../http/httpServer';
import { createApp } from './createApp';
import type { AppDependencies } from './dependencies';

export type ServerOptions = Omit<AppDependencies, 'dataSource'>;

interface RunningServer extends HttpServer {
  dependencies: AppDependencies;
}

/** Migrates the database and serves the app. `wrapApp` lets an entry point add its own middleware. */
export async function startServer(
  options: ServerOptions,
  wrapApp = (app: Express) => app,
): Promise<RunningServer> {
  const { HOST: host, PORT: port } = options.settings;
  const dataSource = await openDatabase(options.settings);
  const dependencies = { ...options, dataSource };
  const app = wrapApp(createApp(dependencies));
  const httpServer = await startHttpServer(app, { host, port }).catch(async error => {
    await dataSource.destroy();
    throw error;
  });
  const cleanupTimer = scheduleCleanup(dependencies);

  return {
    dependencies,
    port: httpServer.port,
    async close(timeoutMs) {
      clearInterval(cleanupTimer);
      await httpServer.close(timeoutMs);
      await dataSource.destroy();
    },
  };
}
