import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { IconCircle, ListRow, Tile } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectIsSignedIn, selectSyncState } from '../../sync';
import { IllustratedHeading } from './IllustratedHeading';
import { SessionExpiredBanner } from './SessionExpiredBanner';
import { SyncStatusTile } from './SyncStatusTile';

interface AccountOverviewProps {
  onSignOut: () => void;
  onDeleteAccount: () => void;
}

export function AccountOverview({ onSignOut, onDeleteAccount }: AccountOverviewProps) {
  const { t } = useTranslation('account');
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const email = useAppSelector(state => selectSyncState(state).link?.email);
  return (
    <>
      <IllustratedHeading title={t('heading')} subtitle={email} />
      {isSignedIn ? <SyncStatusTile /> : <SessionExpiredBanner />}
      <Tile style={styles.actions}>
        <ListRow
          title={t('signOut.action')}
          leading={<IconCircle name="logout" size={40} />}
          onPress={onSignOut}
        />
        {isSignedIn && (
          <ListRow
            title={t('deleteAccount.action')}
            leading={<IconCircle name="trash-can-outline" color="alert" size={40} />}
            onPress={onDeleteAccount}
          />
        )}
      </Tile>
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingVertical: spacing.sm } });
