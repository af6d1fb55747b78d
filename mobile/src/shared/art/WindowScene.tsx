import { useMemo } from 'react';

import { ArtCanvas } from './ArtCanvas';
import { drawWindowScene, SCENE_HEIGHT, SCENE_WIDTH, type WindowVariant } from './scenery/window';

interface WindowSceneProps {
  width: number;
  variant: WindowVariant;
}

/** An arched window with the sun or the moon, above a sill with three potted plants. */
export function WindowScene({ width, variant }: WindowSceneProps) {
  const layers = useMemo(() => drawWindowScene(variant), [variant]);
  return (
    <ArtCanvas
      layers={layers}
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      width={width}
      height={(width * SCENE_HEIGHT) / SCENE_WIDTH}
    />
  );
}
