import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectSyncState } from '../../sync';

/** Lists what has not been sent or received yet. Renders nothing if the sync is complete. */
export function UnfinishedSyncWarning() {
  const { t } = useTranslation('account', { keyPrefix: 'unfinished' });
  const { link, changeCount, uploadCount, downloadCount } = useAppSelector(selectSyncState);
  const sentences = [
    changeCount > 0 && t('changes', { count: changeCount }),
    uploadCount > 0 && t('uploads', { count: uploadCount }),
    changeCount + uploadCount > 0 && t('loss'),
    link?.lastSyncedAt === null && t('restore'),
    downloadCount > 0 && t('downloads', { count: downloadCount }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;

  return (
    <Banner icon="alert-outline" color="alert" title={t('title')} message={sentences.join(' ')} />
  );
}
