import { type Hemisphere, PREFERENCES_ID } from '@sunsill/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { PlantArt, ShelfPlank } from '../../../shared/art';
import { useAsyncAction, useServices } from '../../../shared/hooks';
import { Banner, Button, Row, Tile } from '../../../shared/ui';
import { selectRecord, useAppDispatch, useAppSelector } from '../../../store';
import { HemisphereField } from '../../settings';
import { completeOnboarding } from '../completeOnboarding';
import { getCountryHemisphere } from '../getCountryHemisphere';
import { StepLayout } from './StepLayout';

/** On a shorter screen the image would push the reason for notifications out of view. */
const MIN_HEIGHT_WITH_IMAGE = 760;

const shelfImage = (
  <>
    <Row align="flex-end">
      <PlantArt illustrationId="cactus" potId="speckled" size={72} />
      <PlantArt illustrationId="boston-fern" potId="terracotta" size={112} />
      <PlantArt illustrationId="basil" potId="glazed" size={72} />
    </Row>
    <ShelfPlank width={272} />
  </>
);

export function CareStep() {
  const { t } = useTranslation('onboarding', { keyPrefix: 'care' });
  const { device } = useServices();
  const hasImage = useWindowDimensions().height >= MIN_HEIGHT_WITH_IMAGE;
  const dispatch = useAppDispatch();
  // Present when the user has signed in to an account that has preferences.
  const storedPreferences = useAppSelector(state =>
    selectRecord(state, 'preferences', PREFERENCES_ID),
  );
  const [chosenHemisphere, setChosenHemisphere] = useState<Hemisphere>();
  const hemisphere =
    chosenHemisphere ?? storedPreferences?.hemisphere ?? getCountryHemisphere(device.getCountry());

  const [finishOnboarding] = useAsyncAction((shouldRequestPermission: boolean) =>
    dispatch(completeOnboarding(hemisphere, shouldRequestPermission)),
  );
  const footer = (
    <>
      <Button title={t('allow')} onPress={() => finishOnboarding(true)} />
      <Button title={t('skip')} variant="tonal" onPress={() => finishOnboarding(false)} />
    </>
  );

  return (
    <StepLayout
      image={hasImage && shelfImage}
      title={t('title')}
      message={t('message')}
      footer={footer}
    >
      <Tile>
        <HemisphereField value={hemisphere} onChange={setChosenHemisphere} />
      </Tile>
      <Banner
        icon="bell-ring-outline"
        color="water"
        title={t('remindersTitle')}
        message={t('remindersMessage')}
      />
    </StepLayout>
  );
}
