import { createAdapters } from '../../backend/src/app/adapters';
import { parseSettings } from '../../backend/src/app/settings';
import { startServer } from '../../backend/src/app/startServer';

/** A server for `fork`. It sends its port, then answers each message with its peak memory in MB. */
async function runServerChild() {
  const settings = parseSettings(process.env);
  const identityProviders = { appleClient: null, googleVerifier: null };
  const server = await startServer({ settings, ...createAdapters(settings), ...identityProviders });
  process.on('message', () => process.send!(process.resourceUsage().maxRSS / 1024));
  process.on('disconnect', () => process.exit());
  process.send!(server.port);
}

void runServerChild();
