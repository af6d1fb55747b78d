import { memo } from 'react';

import { ArtCanvas } from './ArtCanvas';
import { getPottedPlantLayers, POTTED_PLANT_BOUNDS } from './pottedPlant';

const { left, top, side } = POTTED_PLANT_BOUNDS;
const VIEW_BOX = `${left} ${top} ${side} ${side}`;

interface PlantArtProps {
  illustrationId: string;
  potId: string;
  size: number;
}

/** A square drawing with the pot's base on its bottom edge. An unknown id draws the default. */
export const PlantArt = memo(function PlantArt({ illustrationId, potId, size }: PlantArtProps) {
  const layers = getPottedPlantLayers(illustrationId, potId);
  return <ArtCanvas layers={layers} viewBox={VIEW_BOX} width={size} height={size} />;
});
