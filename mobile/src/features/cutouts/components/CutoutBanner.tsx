import type { Plant } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button } from '../../../shared/ui';
import { selectIsMediaStored, useAppDispatch, useAppSelector } from '../../../store';
import { selectCutoutFailure, selectCutoutStatus } from '../cutouts.slice';
import { requestCutout } from '../cutouts.thunks';

/** Renders nothing unless the plant's cutout is pending or has failed. */
export function CutoutBanner({ plant }: { plant: Plant }) {
  const { t } = useTranslation('plants');
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectCutoutStatus(state, plant));
  const failure = useAppSelector(state => selectCutoutFailure(state, plant));
  // A synced plant's photo cannot be sent until it has been downloaded.
  const isPhotoStored = useAppSelector(state => selectIsMediaStored(state, plant.photoFileName));
  if (status === 'none' || status === 'ready' || !isPhotoStored) return null;

  const isPending = status === 'pending';
  return (
    <View aria-live="polite">
      <Banner
        icon="content-cut"
        color={isPending ? 'action' : 'alert'}
        title={t(`cutout.${status}.title`)}
        message={t(`cutout.${status}.message`, { reason: t(`cutout.failures.${failure}`) })}
      >
        <Button
          isCompact
          variant="tonal"
          icon="refresh"
          title={t(`cutout.${status}.button`)}
          isLoading={isPending}
          onPress={() => dispatch(requestCutout(plant.id))}
        />
      </Banner>
    </View>
  );
}
