import { createApiClient } from '@sunsill/mobile/src/api/client';
import { AxiosError, type AxiosInstance } from 'axios';

import { createObservable } from '../createObservable';
import { isSampleIdentifierOn, sampleIdentifierAdapter } from '../samples/sampleIdentifier';
import { SERVER_URL } from '../serverUrl';

export const isOffline = createObservable('preview.isOffline', false);

/** The app's real client, with the control panel's switches applied to each request. */
export function createPreviewApiClient(): AxiosInstance {
  const client = createApiClient(SERVER_URL);
  client.interceptors.request.use(config => {
    if (isOffline.getValue()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const usesSamples = config.url === '/identify' && isSampleIdentifierOn.getValue();
    return usesSamples ? { ...config, adapter: sampleIdentifierAdapter } : config;
  });
  return client;
}
