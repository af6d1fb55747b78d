import { isAxiosError } from 'axios';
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
    try {
      await request(...args);
    } catch (error) {
      // An axios error is not logged, because it holds the request's credentials.
      if (!isAxiosError(error)) console.warn('Account request failed', error);
      setErrorMessage(describeAccountError(error));
    }
  });
  return { sendRequest, isPending, errorMessage, clearError };
}
