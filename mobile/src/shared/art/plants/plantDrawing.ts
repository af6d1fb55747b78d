import type { Layer } from '../geometry/layer';

/** A plant that grows from (0, 0), the center of the pot's opening. Negative y is up. */
export interface PlantDrawing {
  /** Painted over the soil and behind the pot's body. */
  back: Layer[];
  /** Foliage that hangs over the rim, painted in front of the pot. */
  front?: Layer[];
}
