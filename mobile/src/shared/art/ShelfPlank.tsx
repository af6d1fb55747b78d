import { memo } from 'react';

import { ArtCanvas } from './ArtCanvas';
import { drawPlank, SHELF_PLANK_HEIGHT } from './scenery/plank';

/** A wooden shelf whose top edge is the surface: place it directly below a row of `PlantArt`. */
export const ShelfPlank = memo(function ShelfPlank({ width }: { width: number }) {
  return (
    <ArtCanvas
      layers={drawPlank(width)}
      viewBox={`0 0 ${width} ${SHELF_PLANK_HEIGHT}`}
      width={width}
      height={SHELF_PLANK_HEIGHT}
    />
  );
});
