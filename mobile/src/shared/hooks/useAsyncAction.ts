import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../ui/overlay/SnackbarProvider';

/**
 * Wraps an asynchronous press handler: ignores calls while one is pending, and reports a
 * rejection in an error snackbar. Returns the handler and whether it is pending.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  errorMessage?: string,
): [(...args: Arguments) => void, boolean] {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  async function runAction(...args: Arguments) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      console.warn('User action failed', error);
      showSnackbar({ message: errorMessage ?? t('saveFailed'), isError: true });
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
