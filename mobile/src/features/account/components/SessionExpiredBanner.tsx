import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../shared/navigation';
import { Banner, Button } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectIsSessionExpired } from '../../sync';

/** Renders nothing unless the server has refused the session. */
export function SessionExpiredBanner() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  if (!useAppSelector(selectIsSessionExpired)) return null;

  return (
    <Banner
      icon="account-alert-outline"
      title={t('status.unauthorized.title')}
      message={t('status.unauthorized.message')}
    >
      <Button
        isCompact
        title={t('sync.signInAgain')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Banner>
  );
}
