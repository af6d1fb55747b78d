import { memo } from 'react';

import { ArtCanvas } from './ArtCanvas';
import { drawLogo } from './scenery/logo';

/** The central 60% of the app icon, which holds the mark. */
const VIEW_BOX = '205 205 614 614';

export const SunsillLogo = memo(function SunsillLogo({ size }: { size: number }) {
  return <ArtCanvas layers={drawLogo()} viewBox={VIEW_BOX} width={size} height={size} />;
});
