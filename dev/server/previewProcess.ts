import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { ConfigurationError } from '../../backend/src/app/settings';

const POLL_INTERVAL_MS = 250;

interface PreviewOptions {
  appPort: number;
  serverPort: number;
  signal: AbortSignal;
  onReady(url: string): void;
}

async function fetchWithRetry(url: URL): Promise<string> {
  for (;;) {
    try {
      return await (await fetch(url)).text();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

/** Metro builds on demand, so without this the first visit would show a blank page for a minute. */
async function prefetchBundle(pageUrl: URL): Promise<void> {
  const bundlePath = (await fetchWithRetry(pageUrl)).match(/<script src="(.+?)"/)?.[1];
  if (bundlePath) await fetchWithRetry(new URL(bundlePath, pageUrl));
}

/** Runs Metro for the browser preview until `signal` aborts. Rejects if Metro fails. */
export async function runPreview({ appPort, serverPort, signal, onReady }: PreviewOptions) {
  const expoArguments = ['start', '--web', '--localhost', '--port', String(appPort)];
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(__dirname, '..'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Prevents the download of the desktop DevTools.
      EXPO_UNSTABLE_HEADLESS: '1',
      // Headless mode would otherwise skip the web setup with a warning.
      EXPO_NO_WEB_SETUP: '0',
      EXPO_PUBLIC_SERVER_PORT: String(serverPort),
    },
  });
  signal.addEventListener('abort', () => metro.kill());
  process.once('exit', () => metro.kill());

  // Matches the URL that Expo prints: the browser keeps separate data for each origin.
  const url = `http://localhost:${appPort}`;
  void prefetchBundle(new URL(url)).then(() => onReady(url));

  const [exitCode, exitSignal] = await once(metro, 'exit');
  if (signal.aborted || exitCode === 0) return;
  throw new ConfigurationError(
    `The app preview stopped (${exitCode ?? exitSignal}): see its output above.`,
  );
}
