import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '../../../platform/PhotoPicker';
import { useAsyncAction, useServices } from '../../../shared/hooks';
import { useConfirm, useSnackbar } from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { importPhoto } from '../importPhoto';

/** Returns a handler that picks and stores a photo, and whether it is pending. Reports failures. */
export function usePhotoPicker(onPicked: (fileName: string) => unknown) {
  const { t } = useTranslation(['photos', 'common']);
  const { device, photoPicker } = useServices();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  async function offerSettings(source: PhotoSource) {
    const isConfirmed = await requestConfirmation({
      title: t(`denied.${source}.title`),
      message: t(`denied.${source}.message`),
      confirmTitle: t('common:openSettings'),
    });
    if (isConfirmed) await device.openSettings();
  }

  async function pickPhoto(source: PhotoSource) {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'picked') await onPicked(await dispatch(importPhoto(result.uri)));
    if (result.status === 'denied') await offerSettings(source);
    if (result.status === 'unavailable') showSnackbar({ message: t('unavailable'), isError: true });
  }

  return useAsyncAction(pickPhoto, t('unreadable'));
}
