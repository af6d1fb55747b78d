import type { Plant } from '@sunsill/core';

import { PlantArt } from '../../../shared/art';
import { selectIsMediaStored, useAppSelector } from '../../../store';
import { StoredPhoto } from './StoredPhoto';

const MAX_THUMBNAIL_POINTS = 180;

interface PlantImageProps {
  plant: Pick<Plant, 'cutoutFileName' | 'displayMode' | 'illustrationId' | 'potId'>;
  size: number;
}

/** The plant's cutout when it is chosen and available, otherwise its illustration and pot. */
export function PlantImage({ plant, size }: PlantImageProps) {
  const cutoutFileName = plant.displayMode === 'photo' ? plant.cutoutFileName : null;
  const isStored = useAppSelector(state => selectIsMediaStored(state, cutoutFileName));

  if (cutoutFileName === null || !isStored) {
    return <PlantArt illustrationId={plant.illustrationId} potId={plant.potId} size={size} />;
  }
  return (
    <StoredPhoto
      fileName={cutoutFileName}
      resolution={size > MAX_THUMBNAIL_POINTS ? 'full' : 'thumbnail'}
      fit="contain"
      position="bottom"
      style={{ width: size, height: size }}
    />
  );
}
