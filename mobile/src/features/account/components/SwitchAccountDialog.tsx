import { useTranslation } from 'react-i18next';

import { Button, Column, Dialog, ErrorText, Text } from '../../../shared/ui';
import type { LocalDataChoice } from '../../sync';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { UnfinishedSyncWarning } from './UnfinishedSyncWarning';

interface SwitchAccountDialogProps {
  onChoose: (choice: LocalDataChoice) => Promise<void>;
  onCancel: () => void;
}

export function SwitchAccountDialog({ onChoose, onCancel }: SwitchAccountDialogProps) {
  const { t } = useTranslation(['account', 'common']);
  const { sendRequest, isPending, errorMessage } = useAccountRequest(onChoose);

  function cancelUnlessPending() {
    if (!isPending) onCancel();
  }

  return (
    <Dialog title={t('switchAccount.title')} onClose={cancelUnlessPending}>
      <Text color="textSecondary">{t('switchAccount.message')}</Text>
      <UnfinishedSyncWarning />
      <ErrorText message={errorMessage} />
      <Column gap="sm">
        <Button title={t('switchAccount.keep')} onPress={() => sendRequest('keep')} />
        <Button
          title={t('switchAccount.remove')}
          variant="tonal"
          color="alert"
          onPress={() => sendRequest('remove')}
        />
        <Button
          title={t('common:cancel')}
          variant="text"
          color="text"
          onPress={cancelUnlessPending}
        />
      </Column>
    </Dialog>
  );
}
