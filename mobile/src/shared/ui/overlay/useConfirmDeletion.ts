import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmProvider';

export function useConfirmDeletion(): (title: string, message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return (title, message) =>
    requestConfirmation({ title, message, confirmTitle: t('delete'), isDestructive: true });
}
