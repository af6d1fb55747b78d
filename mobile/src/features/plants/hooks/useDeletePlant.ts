import type { Plant } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { useConfirmDeletion, useSnackbar } from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { deletePlant } from '../plants.thunks';

/** Returns a handler that confirms, deletes and leaves the screen, and whether it is pending. */
export function useDeletePlant() {
  const { t } = useTranslation('plants');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirmDeletion = useConfirmDeletion();
  const showSnackbar = useSnackbar();

  async function confirmAndDelete({ id, nickname }: Plant) {
    const isConfirmed = await confirmDeletion(t('delete.title', { nickname }), t('delete.message'));
    if (!isConfirmed) return;
    await dispatch(deletePlant(id));
    showSnackbar({ message: t('delete.done', { nickname }) });
    if (navigation.isFocused()) navigation.goBack();
  }

  return useAsyncAction(confirmAndDelete, t('delete.failed'));
}
