import { z } from 'zod';

import type { Services } from '../platform/Services';
import { postPhoto } from './postPhoto';

/** Inference takes several seconds, and the request may wait in the server's queue first. */
const CUTOUT_TIMEOUT_MS = 90_000;
const PNG_DATA_URL_PREFIX = 'data:image/png;base64,';

const cutoutResponseSchema = z.object({ url: z.string().startsWith(PNG_DATA_URL_PREFIX) });

/** Returns the stored photo without its background, as a base64-encoded PNG. */
export async function removeBackground(
  services: Pick<Services, 'apiClient' | 'fileStore'>,
  photoFileName: string,
): Promise<string> {
  const body = await postPhoto(services, '/cutout', photoFileName, { timeout: CUTOUT_TIMEOUT_MS });
  return cutoutResponseSchema.parse(body).url.slice(PNG_DATA_URL_PREFIX.length);
}
