import { useTranslation } from 'react-i18next';

import { PlantArt } from '../../../shared/art';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, EmptyState, Header, Screen, ScrollContent, Text } from '../../../shared/ui';
import { usePhotoPicker } from '../../photos';
import { ManualEntryOptions } from '../components/ManualEntryOptions';
import { Viewfinder } from '../components/Viewfinder';

export function AddPlantScreen({ navigation }: ScreenProps<'AddPlant'>) {
  const { t } = useTranslation('addPlant');
  const [pickPhoto, isPicking] = usePhotoPicker(photoFileName =>
    navigation.navigate('IdentifyResults', { photoFileName }),
  );
  const framingExample = (
    <Viewfinder size={196}>
      <PlantArt illustrationId="monstera" potId="terracotta" size={172} />
    </Viewfinder>
  );
  return (
    <Screen header={<Header title={t('title')} hasBackButton />}>
      <ScrollContent>
        <EmptyState image={framingExample} title={t('tip.title')} message={t('tip.message')}>
          <Button
            icon="camera"
            title={t('takePhoto')}
            isDisabled={isPicking}
            onPress={() => pickPhoto('camera')}
          />
          <Button
            icon="image-outline"
            variant="tonal"
            title={t('chooseFromGallery')}
            isDisabled={isPicking}
            onPress={() => pickPhoto('gallery')}
          />
          <Text variant="detail" color="textSecondary" align="center">
            {t('privacy')}
          </Text>
        </EmptyState>
        <Text variant="label" color="textSecondary" align="center">
          {t('withoutPhoto')}
        </Text>
        <ManualEntryOptions onSelect={routeName => navigation.navigate(routeName, {})} />
      </ScrollContent>
    </Screen>
  );
}
