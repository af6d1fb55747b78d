import { z } from 'zod';

import type { ImportSettings } from './importSettings';

/** Wikimedia allows 200 API requests a minute with a contact in the User-Agent, and 10 without. */
const SEARCH_INTERVAL_MS = 500;
const ANONYMOUS_SEARCH_INTERVAL_MS = 6_500;

const RETRIED_STATUSES = new Set([429, 502, 503, 504]);
const MAX_ATTEMPT_COUNT = 4;
const FIRST_RETRY_DELAY_MS = 5_000;

/** One of the standard widths; Wikimedia refuses thumbnails of any other. */
export const THUMBNAIL_WIDTH = 960;

const SEARCH_PARAMETERS = {
  action: 'query',
  format: 'json',
  formatversion: '2',
  maxlag: '5',
  generator: 'search',
  gsrnamespace: '6',
  gsrlimit: '30',
  prop: 'imageinfo',
  iiprop: 'url|size|mime|extmetadata',
  iiurlwidth: String(THUMBNAIL_WIDTH),
  iiextmetadatafilter: 'Artist|Attribution|Categories|DeletionReason|LicenseShortName|Restrictions',
};

/** The API reports errors with status 200, and omits `query` when nothing matches. */
const searchResponseSchema = z.object({
  error: z.object({ code: z.string() }).optional(),
  query: z.object({ pages: z.array(z.unknown()).optional() }).optional(),
});

export interface CommonsClient {
  /** Returns the unvalidated file pages that match a CirrusSearch `query`. */
  searchFiles(query: string): Promise<unknown[]>;
  downloadFile(url: string): Promise<Buffer>;
}

interface CommonsClientOptions {
  settings: ImportSettings;
  signal: AbortSignal | undefined;
  sleep: (durationMs: number) => Promise<void>;
}

/** Returns undefined when `response` is final. `Retry-After` holds seconds or an HTTP date. */
function getRetryDelay(response: Response, attempt: number): number | undefined {
  const isLagError = response.headers.get('MediaWiki-API-Error') === 'maxlag';
  if (!isLagError && !RETRIED_STATUSES.has(response.status)) return undefined;

  const retryAfter = response.headers.get('Retry-After') ?? '';
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.now();
  return delayMs > 0 ? delayMs : FIRST_RETRY_DELAY_MS * 2 ** (attempt - 1);
}

/** The client is for one request at a time, as Wikimedia asks of unauthenticated callers. */
export function createCommonsClient(options: CommonsClientOptions): CommonsClient {
  const { settings, signal, sleep } = options;
  const contact = settings.COMMONS_CONTACT;
  const userAgent = `SunsillPhotoImportBot/1.0${contact ? ` (${contact})` : ''}`;
  const searchIntervalMs = contact ? SEARCH_INTERVAL_MS : ANONYMOUS_SEARCH_INTERVAL_MS;
  let hasSearched = false;
  // Outlives a request, so that the delay after its last attempt applies to the next request.
  let retryDelayMs: number | undefined;

  async function fetchBytes(url: URL, attempt = 1): Promise<Buffer> {
    if (retryDelayMs !== undefined) await sleep(retryDelayMs);
    const response = await fetch(url, { headers: { 'User-Agent': userAgent }, signal });
    const bytes = Buffer.from(await response.arrayBuffer());

    retryDelayMs = getRetryDelay(response, attempt);
    if (retryDelayMs !== undefined && attempt < MAX_ATTEMPT_COUNT) {
      return fetchBytes(url, attempt + 1);
    }
    if (!response.ok) throw new Error(`${url.host} responded with status ${response.status}`);
    return bytes;
  }

  return {
    async searchFiles(query) {
      if (hasSearched) await sleep(searchIntervalMs);
      hasSearched = true;

      const url = new URL(settings.COMMONS_API_URL);
      url.search = new URLSearchParams({ ...SEARCH_PARAMETERS, gsrsearch: query }).toString();
      const body = searchResponseSchema.parse(JSON.parse((await fetchBytes(url)).toString()));
      if (body.error) throw new Error(`${url.host} responded with API error ${body.error.code}`);
      return body.query?.pages ?? [];
    },
    downloadFile: url => fetchBytes(new URL(url)),
  };
}
