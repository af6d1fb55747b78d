import { type DeleteAccountResponse, deleteAccountResponseSchema } from '@sunsill/core';
import type { AxiosInstance } from 'axios';

import { createAuthHeaders } from './createAuthHeaders';

export async function requestAccountDeletion(
  client: AxiosInstance,
  token: string,
): Promise<DeleteAccountResponse> {
  const response = await client.delete<unknown>('/account', { headers: createAuthHeaders(token) });
  return deleteAccountResponseSchema.parse(response.data);
}
