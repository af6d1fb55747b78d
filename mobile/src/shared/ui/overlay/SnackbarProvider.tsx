import { createContext, type ReactNode, useCallback, useState } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Snackbar, type SnackbarOptions } from './Snackbar';

type ShowSnackbar = (options: SnackbarOptions) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Returns a function that shows a snackbar in place of the current one. */
export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [options, setOptions] = useState<SnackbarOptions | null>(null);
  const dismissSnackbar = useCallback(() => setOptions(null), []);
  return (
    <SnackbarContext value={setOptions}>
      {children}
      {options && <Snackbar options={options} onDismiss={dismissSnackbar} />}
    </SnackbarContext>
  );
}
