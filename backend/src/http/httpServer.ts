import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Exceeds the 60 s idle timeout of common load balancers, which would otherwise hit closed sockets. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface HttpServer {
  port: number;
  /** Stops listening and waits up to `timeoutMs` for requests in progress. */
  close(timeoutMs?: number): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  address: { host: string; port: number },
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close(timeoutMs = SHUTDOWN_TIMEOUT_MS) {
      // `server.close` ends only the connections that are idle when it is called.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
    },
  };
}
