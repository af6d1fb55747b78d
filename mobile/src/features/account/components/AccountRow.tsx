import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../shared/navigation';
import { IconCircle, ListRow } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectIsGuest, selectSyncStatus } from '../../sync';

export function AccountRow() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const isGuest = useAppSelector(selectIsGuest);
  const status = useAppSelector(selectSyncStatus);
  return (
    <ListRow
      title={t('title')}
      subtitle={isGuest ? t('guest.summary') : t(`status.${status}.title`)}
      leading={<IconCircle name="account-outline" size={40} />}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
