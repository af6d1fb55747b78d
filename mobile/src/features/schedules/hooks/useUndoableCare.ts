import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useSnackbar } from '../../../shared/ui';
import { type AppThunk, type RootState, useAppDispatch } from '../../../store';
import { undoCareEvents } from '../../care';

/** Android's double-tap timeout. */
const PRESS_COOLDOWN_MS = 300;

/** `writeEvents` resolves with the ids of the care events; `describeResult` gets the new state. */
export type CommitCare = (
  writeEvents: AppThunk<Promise<string[]>>,
  describeResult: (state: RootState) => string,
) => void;

/**
 * Returns a stable function that writes care events and offers to undo them. It ignores calls
 * during a write and its cooldown, because a write moves another task's button under the finger.
 * Call this hook once per list, not per row.
 */
export function useUndoableCare(): CommitCare {
  const { t } = useTranslation(['schedules', 'common']);
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isLockedRef = useRef(false);

  return useCallback<CommitCare>(
    (writeEvents, describeResult) => {
      function showError(error: unknown) {
        console.warn('Writing care events failed', error);
        showSnackbar({ message: t('feedback.failed'), isError: true });
      }

      function showResult(eventIds: string[]) {
        if (eventIds.length === 0) return showSnackbar({ message: t('feedback.alreadyLogged') });
        const undoEvents = () => dispatch(undoCareEvents(eventIds)).catch(showError);
        showSnackbar({
          message: describeResult(store.getState()),
          action: { title: t('common:undo'), onPress: undoEvents },
        });
      }

      if (isLockedRef.current) return;
      isLockedRef.current = true;
      void dispatch(writeEvents)
        .then(showResult, showError)
        .finally(() => setTimeout(() => (isLockedRef.current = false), PRESS_COOLDOWN_MS));
    },
    [dispatch, showSnackbar, store, t],
  );
}
