import { postJson, signInByEmail } from '../../../../test/support/accountClient';
import {
  startTestInstance,
  startTestServer,
  type TestServer,
} from '../../../../test/support/testServer';
import { RateLimitEntity } from '../rateLimit.entity';

const settings = { SIGN_IN_PER_HOUR: 1 };
let server: TestServer;
afterEach(() => server.close());

function requestNonce(url = server.url, forwardedFor = '203.0.113.1') {
  return postJson(`${url}/auth/nonce`, {}, { 'X-Forwarded-For': forwardedFor });
}

describe('the limit per client address', () => {
  it('answers 429 with Retry-After', async () => {
    server = await startTestServer({ settings });
    await requestNonce();

    const response = await requestNonce();

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(3500);
  });

  it.each([
    ['/identify', { IDENTIFY_PER_MINUTE: 1 }],
    ['/cutout', { CUTOUT_PER_MINUTE: 1 }],
  ])('applies to %s', async (path, routeSettings) => {
    server = await startTestServer({ settings: routeSettings });
    await postJson(server.url + path, {});

    expect((await postJson(server.url + path, {})).status).toBe(429);
  });

  it('is shared by all instances', async () => {
    server = await startTestServer({ settings });
    const secondInstance = await startTestInstance(server.resources, { settings });
    await requestNonce(secondInstance.url);
    await secondInstance.close();

    expect((await requestNonce()).status).toBe(429);
  });

  it.each([
    ['ignores X-Forwarded-For by default', 0, '203.0.113.1', '203.0.113.2', 429],
    ['separates clients behind a trusted proxy', 1, '203.0.113.1', '203.0.113.2', 200],
    ['ignores entries before the trusted one', 1, '203.0.113.1', '203.0.113.2, 203.0.113.1', 429],
    ['counts an IPv6 /64 as one client', 1, '2001:db8::1', '2001:db8::ffff:2', 429],
    ['separates IPv6 networks', 1, '2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['separates IPv4-mapped addresses', 1, '::ffff:203.0.113.1', '::ffff:203.0.113.2', 200],
  ])('%s', async (_description, TRUSTED_PROXY_COUNT, firstHeader, secondHeader, expectedStatus) => {
    server = await startTestServer({ settings: { ...settings, TRUSTED_PROXY_COUNT } });
    await requestNonce(server.url, firstHeader);

    expect((await requestNonce(server.url, secondHeader)).status).toBe(expectedStatus);
  });

  it('stores only a hash of the address', async () => {
    server = await startTestServer();
    await requestNonce();

    expect(await server.dataSource.manager.find(RateLimitEntity)).toMatchObject([
      { key: expect.stringMatching(/^sign-in:[\w-]{43}$/) },
    ]);
  });
});

describe('the limit per account', () => {
  it('does not affect another account', async () => {
    server = await startTestServer({ settings: { ACCOUNT_REQUESTS_PER_MINUTE: 1 } });
    const [first, second] = await Promise.all([signInByEmail(server), signInByEmail(server)]);
    await first.syncRecords([]);

    expect((await first.sendRequest('GET', '/media/missing')).status).toBe(429);
    expect((await second.sendRequest('GET', '/media/missing')).status).toBe(200);
  });
});
