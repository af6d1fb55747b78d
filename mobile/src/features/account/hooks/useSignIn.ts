import type { SessionRequest, SessionResponse } from '@sunsill/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { createSession, revokeSession } from '../../../api/auth.service';
import { useServices } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { useSnackbar } from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { type LocalDataChoice, startSession } from '../../sync';

/** `pendingSession` is set while the user decides what happens to another account's records. */
export function useSignIn() {
  const { t } = useTranslation('account');
  const { apiClient } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const [pendingSession, setPendingSession] = useState<SessionResponse | null>(null);

  async function completeSignIn(session: SessionResponse, choice?: LocalDataChoice) {
    Keyboard.dismiss();
    const result = await dispatch(startSession(session, choice));
    setPendingSession(result === 'choiceRequired' ? session : null);
    if (result === 'choiceRequired') return;
    showSnackbar({ message: t('signIn.done') });
    if (navigation.isFocused()) navigation.goBack();
  }

  async function signIn(credentials: SessionRequest) {
    await completeSignIn(await createSession(apiClient, credentials));
  }

  function cancelSignIn({ token }: SessionResponse) {
    revokeSession(apiClient, token);
    setPendingSession(null);
  }

  return { signIn, pendingSession, completeSignIn, cancelSignIn };
}
