import { type IdentifyResult, identifyResultSchema } from '@sunsill/core';
import { AxiosError, isAxiosError, isCancel } from 'axios';

import type { Services } from '../platform/Services';
import { getApiErrorCode } from './getApiErrorCode';
import { postPhoto } from './postPhoto';

export type IdentifyFailureReason =
  | 'noPlant'
  | 'canceled'
  | 'offline'
  | 'timeout'
  | 'busy'
  | 'rateLimited'
  | 'invalidPhoto'
  | 'unavailable';

export type IdentifyOutcome =
  | { status: 'identified'; result: IdentifyResult }
  | { status: 'failed'; reason: IdentifyFailureReason };

function getFailureReason(error: unknown): IdentifyFailureReason {
  if (isCancel(error)) return 'canceled';
  if (isAxiosError(error) && !error.response) {
    return error.code === AxiosError.ECONNABORTED ? 'timeout' : 'offline';
  }
  const code = getApiErrorCode(error);
  if (code === 'server_busy') return 'busy';
  if (code === 'rate_limited') return 'rateLimited';
  return code?.startsWith('photo_') ? 'invalidPhoto' : 'unavailable';
}

/** Never rejects. An identified result has at least one suggestion, with absolute photo URLs. */
export async function identifyPhoto(
  services: Pick<Services, 'apiClient' | 'fileStore'>,
  fileName: string,
  signal?: AbortSignal,
): Promise<IdentifyOutcome> {
  try {
    const body = await postPhoto(services, '/identify', fileName, { signal });
    const result = identifyResultSchema.parse(body);
    if (result.suggestions.length === 0) return { status: 'failed', reason: 'noPlant' };

    const suggestions = result.suggestions.map(suggestion => ({
      ...suggestion,
      referencePhotoUrls: suggestion.referencePhotoUrls.map(url =>
        services.apiClient.getUri({ url }),
      ),
    }));
    return { status: 'identified', result: { ...result, suggestions } };
  } catch (error) {
    return { status: 'failed', reason: getFailureReason(error) };
  }
}
