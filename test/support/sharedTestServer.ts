import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Registers Jest hooks that run one server for the enclosing block. Read its fields inside tests. */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}
