import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a TCP proxy in front of `databaseUrl`, so a test can cut one server off from PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const server = createServer(socket => {
    if (!isConnected) return void socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    disconnect() {
      isConnected = false;
      for (const socket of sockets) socket.resetAndDestroy();
    },
    reconnect() {
      isConnected = true;
    },
    close: () => once(server.close(), 'close'),
  };
}
