import { useFocusEffect } from '@react-navigation/native';
import { createContext, type ReactNode, useCallback, useState } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Snackbar, type SnackbarOptions } from './Snackbar';

type ShowSnackbar = (options: SnackbarOptions) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);
const OffsetContext = createContext<((topOffset: number) => void) | null>(null);

/** Returns a function that shows a snackbar in place of the current one. */
export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

/** Moves the snackbar to `topOffset` below the status bar whenever the screen gains focus. */
export function useSnackbarOffset(topOffset: number): void {
  const setTopOffset = useRequiredContext(OffsetContext, 'SnackbarProvider');
  useFocusEffect(useCallback(() => setTopOffset(topOffset), [setTopOffset, topOffset]));
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [options, setOptions] = useState<SnackbarOptions | null>(null);
  const [topOffset, setTopOffset] = useState(0);
  const dismissSnackbar = useCallback(() => setOptions(null), []);
  return (
    <SnackbarContext value={setOptions}>
      <OffsetContext value={setTopOffset}>{children}</OffsetContext>
      {options && <Snackbar options={options} topOffset={topOffset} onDismiss={dismissSnackbar} />}
    </SnackbarContext>
  );
}
