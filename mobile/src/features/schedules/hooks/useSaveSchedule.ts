import type { CareType, ScheduleDraft } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm, useSnackbar } from '../../../shared/ui';
import { type RootState, useAppDispatch } from '../../../store';
import { saveSchedule, selectScheduleOverrides } from '../../care';

/** Returns a function that offers to move plants with their own schedule onto a draft, then saves. */
export function useSaveSchedule(editedScheduleId: string | undefined) {
  const { t } = useTranslation('schedules');
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  function confirmMove(type: CareType, plantCount: number, movableCount: number) {
    const options = { count: movableCount, activity: t(`activity.${type}`) };
    return requestConfirmation({
      title: t('move.title', { count: plantCount }),
      message: t(movableCount === plantCount ? 'move.all' : 'move.some', options),
      confirmTitle: t('move.confirm', options),
      cancelTitle: t('move.cancel', options),
    });
  }

  return async function saveDraft(draft: ScheduleDraft) {
    const { plantCount, replaceableScheduleIds } = selectScheduleOverrides(store.getState(), draft);
    const movableCount = replaceableScheduleIds.length;
    const shouldMovePlants =
      movableCount > 0 && (await confirmMove(draft.type, plantCount, movableCount));

    await dispatch(saveSchedule(draft, { editedScheduleId, shouldMovePlants }));
    const remainingCount = shouldMovePlants ? plantCount - movableCount : plantCount;
    showSnackbar({ message: t('form.saved', { count: remainingCount }) });
  };
}
