import type { AxiosRequestConfig } from 'axios';

import type { Services } from '../platform/Services';

/** Posts a stored file as the multipart field `photo` and returns the unvalidated response body. */
export async function postPhoto(
  { apiClient, fileStore }: Pick<Services, 'apiClient' | 'fileStore'>,
  path: string,
  fileName: string,
  config?: AxiosRequestConfig,
): Promise<unknown> {
  const form = new FormData();
  fileStore.appendToForm(form, 'photo', fileName);
  const response = await apiClient.postForm<unknown>(path, form, config);
  return response.data;
}
