import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, DialogActions, ErrorText, Spinner, SwitchRow, Text } from '../../../shared/ui';
import type { LocalDataChoice } from '../../sync';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { UnfinishedSyncWarning } from './UnfinishedSyncWarning';

interface EndSessionDialogProps {
  action: 'signOut' | 'deleteAccount';
  onConfirm: (choice: LocalDataChoice) => Promise<void>;
  onClose: () => void;
}

export function EndSessionDialog({ action, onConfirm, onClose }: EndSessionDialogProps) {
  const { t } = useTranslation('account');
  const [choice, setChoice] = useState<LocalDataChoice>('keep');
  const { sendRequest, isPending, errorMessage } = useAccountRequest(onConfirm);

  function closeUnlessPending() {
    if (!isPending) onClose();
  }

  return (
    <Dialog title={t(`${action}.title`)} onClose={closeUnlessPending}>
      <Text color="textSecondary">{t(`${action}.message`)}</Text>
      <UnfinishedSyncWarning />
      <SwitchRow
        title={t('keepPlants.title')}
        subtitle={t(`keepPlants.${choice}`)}
        value={choice === 'keep'}
        onChange={shouldKeep => setChoice(shouldKeep ? 'keep' : 'remove')}
      />
      <ErrorText message={errorMessage} />
      {isPending ? (
        <Spinner label={t(`${action}.action`)} size="large" />
      ) : (
        <DialogActions
          confirmTitle={t(`${action}.action`)}
          isDestructive={action === 'deleteAccount' || choice === 'remove'}
          onConfirm={() => sendRequest(choice)}
          onCancel={onClose}
        />
      )}
    </Dialog>
  );
}
