import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../ui/overlay/ConfirmProvider';

/**
 * Asks for confirmation before a screen with unsaved changes is removed by a button, a gesture or
 * Android's back button. Call the returned function after saving and before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isSavedRef = useRef(false);

  function confirmDiscard() {
    return requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmTitle: t('discard.confirm'),
      cancelTitle: t('discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSavedRef.current = true;
  };
}
