import { once } from 'node:events';
import { createServer } from 'node:net';

import { ConfigurationError } from '../../backend/src/app/settings';

export const LOOPBACK_HOST = '127.0.0.1';

export async function checkPortIsFree(settingName: string, port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch(error => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new ConfigurationError(
      `Port ${port} is already in use: stop the program that uses it, or set ${settingName} to another port.`,
    );
  });
  await once(server.close(), 'close');
}
