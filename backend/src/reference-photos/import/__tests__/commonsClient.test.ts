import { startFakeCommonsServer } from '../../../../../test/fakes/fakeCommonsServer';
import { createCommonsClient } from '../commonsClient';

const QUERY = 'incategory:"Aloe vera"';

let commons;
let sleepDurations;

beforeEach(async () => {
  commons = await startFakeCommonsServer();
  commons.files.push({ pageId: 1, category: 'Aloe vera' });
  sleepDurations = [];
});
afterEach(() => commons.close());

function createClient(settings = { COMMONS_CONTACT: 'ops@sunsill.example' }) {
  return createCommonsClient({
    settings: { COMMONS_API_URL: commons.apiUrl, ...settings },
    sleep: durationMs => sleepDurations.push(durationMs),
  });
}

function refuseRequests(requestCount, headers = {}) {
  for (let number = 1; number <= requestCount; number++) {
    commons.responseOverrides.set(number, response => response.set(headers).sendStatus(429));
  }
}

describe('createCommonsClient', () => {
  it('sends the contact in the User-Agent of searches and downloads', async () => {
    const client = createClient();

    const [page] = await client.searchFiles(QUERY);
    await client.downloadFile(page.imageinfo[0].thumburl);

    expect(commons.requests.map(request => request.userAgent)).toEqual(
      Array(2).fill('SunsillPhotoImportBot/1.0 (ops@sunsill.example)'),
    );
  });

  it('stays under 10 searches a minute without a contact', async () => {
    const client = createClient({});

    await client.searchFiles(QUERY);
    await client.searchFiles(QUERY);

    expect(sleepDurations[0]).toBeGreaterThan(6_000);
  });

  it('retries after the seconds in Retry-After', async () => {
    refuseRequests(1, { 'Retry-After': '42' });

    expect(await createClient().searchFiles(QUERY)).toHaveLength(1);
    expect(sleepDurations).toEqual([42_000]);
  });

  it('retries at the date in Retry-After', async () => {
    const hourMs = 3_600_000;
    refuseRequests(1, { 'Retry-After': new Date(Date.now() + hourMs).toUTCString() });

    await createClient().searchFiles(QUERY);

    expect(sleepDurations[0] / hourMs).toBeCloseTo(1, 1);
  });

  it('backs off exponentially without Retry-After', async () => {
    refuseRequests(3);

    await createClient().searchFiles(QUERY);

    expect(sleepDurations).toEqual([5_000, 10_000, 20_000]);
  });

  it('rejects after four refusals', async () => {
    refuseRequests(4);

    await expect(createClient().searchFiles(QUERY)).rejects.toThrow('status 429');
  });

  it('applies the Retry-After of an abandoned request to the next request', async () => {
    refuseRequests(4, { 'Retry-After': '42' });
    const client = createClient();
    await client.searchFiles(QUERY).catch(() => undefined);
    sleepDurations.length = 0;

    await client.searchFiles(QUERY);

    expect(sleepDurations).toContain(42_000);
  });

  it('retries a maxlag error, which has status 200', async () => {
    commons.responseOverrides.set(1, response =>
      response
        .set({ 'MediaWiki-API-Error': 'maxlag', 'Retry-After': '5' })
        .json({ error: { code: 'maxlag' } }),
    );

    expect(await createClient().searchFiles(QUERY)).toHaveLength(1);
  });

  it('rejects any other API error instead of returning no results', async () => {
    commons.responseOverrides.set(1, response => response.json({ error: { code: 'badvalue' } }));

    await expect(createClient().searchFiles(QUERY)).rejects.toThrow('badvalue');
  });
});
