import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { PlantArt } from '../../../shared/art';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { Button, EmptyState, Header, Screen, ScrollContent, Text } from '../../../shared/ui';
import { usePhotoPicker } from '../../photos';
import { ManualEntryOptions } from '../components/ManualEntryOptions';
import { Viewfinder } from '../components/Viewfinder';

/** The height that the rest of the screen needs to show every option without scrolling. */
const CONTROLS_HEIGHT = 570;
const MIN_VIEWFINDER_SIZE = 96;
const MAX_VIEWFINDER_SIZE = 196;

export function AddPlantScreen({ navigation }: ScreenProps<'AddPlant'>) {
  const { t } = useTranslation('addPlant');
  const [pickPhoto, isPicking] = usePhotoPicker(photoFileName =>
    navigation.navigate('IdentifyResults', { photoFileName }),
  );
  const freeHeight = useWindowDimensions().height - CONTROLS_HEIGHT;
  const size = Math.min(MAX_VIEWFINDER_SIZE, Math.max(MIN_VIEWFINDER_SIZE, freeHeight));
  const framingExample = (
    <Viewfinder size={size}>
      <PlantArt illustrationId="monstera" potId="terracotta" size={size - spacing.xl} />
    </Viewfinder>
  );
  return (
    <Screen header={<Header title={t('title')} hasBackButton />}>
      <ScrollContent>
        <EmptyState image={framingExample} title={t('tip.title')} message={t('tip.message')}>
          <Button
            icon="camera"
            title={t('takePhoto')}
            isLoading={isPicking}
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
