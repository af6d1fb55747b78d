import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Dialog,
  EmptyState,
  Header,
  Screen,
  ScrollContent,
  Text,
  useSnackbar,
} from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store';
import { deleteAccount, type LocalDataChoice, selectIsGuest, signOut } from '../../sync';
import { AccountOverview } from '../components/AccountOverview';
import { EndSessionDialog } from '../components/EndSessionDialog';
import { ShelfIllustration } from '../components/ShelfIllustration';

type DialogName = 'signOut' | 'deleteAccount' | 'appleRevocation';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isGuest = useAppSelector(selectIsGuest);
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const closeDialog = () => setOpenDialog(null);

  async function confirmSignOut(choice: LocalDataChoice) {
    await dispatch(signOut(choice));
    closeDialog();
  }

  async function confirmDeletion(choice: LocalDataChoice) {
    const { needsManualAppleRevocation } = await dispatch(deleteAccount(choice));
    showSnackbar({ message: t('deleteAccount.done') });
    setOpenDialog(needsManualAppleRevocation ? 'appleRevocation' : null);
  }

  return (
    <Screen header={<Header title={t('title')} hasBackButton />}>
      <ScrollContent>
        {isGuest ? (
          <EmptyState
            image={<ShelfIllustration />}
            title={t('guest.title')}
            message={t('guest.message')}
          >
            <Button title={t('guest.action')} onPress={() => navigation.navigate('SignIn')} />
          </EmptyState>
        ) : (
          <AccountOverview
            onSignOut={() => setOpenDialog('signOut')}
            onDeleteAccount={() => setOpenDialog('deleteAccount')}
          />
        )}
      </ScrollContent>
      {openDialog === 'signOut' && (
        <EndSessionDialog action="signOut" onConfirm={confirmSignOut} onClose={closeDialog} />
      )}
      {openDialog === 'deleteAccount' && (
        <EndSessionDialog
          action="deleteAccount"
          onConfirm={confirmDeletion}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'appleRevocation' && (
        <Dialog title={t('deleteAccount.appleTitle')} onClose={closeDialog}>
          <Text color="textSecondary">{t('deleteAccount.appleMessage')}</Text>
          <Button title={t('common:ok')} onPress={closeDialog} />
        </Dialog>
      )}
    </Screen>
  );
}
