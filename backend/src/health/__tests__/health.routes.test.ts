import { startTestServer, type TestServer } from '../../../../test/support/testServer';

let server: TestServer;
afterEach(() => server.close());

describe('GET /health', () => {
  it('answers 200 once the server can identify', async () => {
    server = await startTestServer({
      identifier: { isReady: () => true, identify: async () => [] },
    });

    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  });

  it('answers 503 while the model is not loaded', async () => {
    server = await startTestServer();

    const response = await fetch(`${server.url}/health`);

    expect(response.status).toBe(503);
    expect(await response.json()).toMatchObject({ error: { code: 'model_unavailable' } });
  });
});
