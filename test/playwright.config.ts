import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { APP_PORT, SERVER_PORT } from './flows/support/ports';
import { findChromium } from './support/findChromium';

const ROOT_DIRECTORY = path.join(__dirname, '..');

export default defineConfig({
  testDir: 'flows',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results/flows'),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'UTC',
    viewport: { width: 360, height: 780 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `npx expo export --platform web && npx expo serve --port ${APP_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      port: APP_PORT,
      reuseExistingServer: !process.env.CI,
      timeout: 900_000,
    },
    {
      command: 'node --import tsx test/flows/support/startFlowServer.ts',
      cwd: ROOT_DIRECTORY,
      port: SERVER_PORT,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: 180_000,
    },
  ],
});
