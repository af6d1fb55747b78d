import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/ui';

export function JournalErrorBanner() {
  const { t } = useTranslation('journal');
  return <Banner icon="alert-circle-outline" color="alert" message={t('loadFailed')} />;
}
