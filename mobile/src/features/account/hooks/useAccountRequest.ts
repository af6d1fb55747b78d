import { useState } from 'react';

import { useAsyncAction } from '../../../shared/hooks';
import { describeAccountError } from '../describeAccountError';

/** Like `useAsyncAction`, but returns the failure's message for display beside the control. */
export function useAccountRequest<Arguments extends unknown[]>(
  request: (...args: Arguments) => Promise<unknown>,
) {
  const [errorMessage, setErrorMessage] = useState<string>();
  const clearError = () => setErrorMessage(undefined);
  const [sendRequest, isPending] = useAsyncAction(async (...args: Arguments) => {
    clearError();
    await request(...args).catch((error: unknown) => setErrorMessage(describeAccountError(error)));
  });
  return { sendRequest, isPending, errorMessage, clearError };
}
