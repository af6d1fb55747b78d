import { createContext, type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Text } from '../Text';
import { Dialog } from './Dialog';
import { type DialogActionOptions, DialogActions } from './DialogActions';

interface ConfirmOptions extends DialogActionOptions {
  title: string;
  message: string;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ ...options, resolve }));
  }, []);

  function resolveRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog title={request.title} onClose={() => resolveRequest(false)}>
          <Text color="textSecondary">{request.message}</Text>
          <DialogActions
            {...request}
            onConfirm={() => resolveRequest(true)}
            onCancel={() => resolveRequest(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
