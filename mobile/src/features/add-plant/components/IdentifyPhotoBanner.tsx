import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../shared/navigation';
import { Banner, Button } from '../../../shared/ui';

/** Offers identification during a species change, such as for a plant that was added offline. */
export function IdentifyPhotoBanner({ photoFileName }: { photoFileName: string }) {
  const { t } = useTranslation('addPlant');
  const navigation = useAppNavigation();
  return (
    <Banner icon="image-search-outline" message={t('privacy')}>
      <Button
        isCompact
        title={t('search.identifyFromPhoto')}
        onPress={() =>
          navigation.navigate('IdentifyResults', { photoFileName, isSpeciesChange: true })
        }
      />
    </Banner>
  );
}
