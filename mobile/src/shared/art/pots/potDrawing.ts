import { artColors, type Tone } from '../../theme/artColors';
import { fillPath, type Layer, strokePath } from '../geometry/layer';
import { traceEllipse } from '../geometry/path';
import { type PotProfile, RIM_RADIUS_X, RIM_RADIUS_Y, traceRegion, traceRing } from './potSurface';

/** The distance from the center of the opening to the shelf, including any foot or stand. */
export const POT_HEIGHT = 58;

export interface PotDrawing {
  /** The back of the rim and the soil, painted behind the plant. */
  opening: Layer[];
  body: Layer[];
}

interface PotDesign {
  profile: PotProfile;
  tone: Tone;
  /** Parts behind the body, such as handles and feet. */
  back?: Layer[];
  /** The pattern on the body, painted under its shading. */
  decoration?: Layer[];
  /** Parts in front of the shading, such as a saucer or a highlight. */
  front?: Layer[];
}

export function drawOpening(tone: Tone): Layer[] {
  return [
    fillPath(traceEllipse({ x: 0, y: 0 }, RIM_RADIUS_X, RIM_RADIUS_Y), tone.base),
    fillPath(traceEllipse({ x: 0, y: 0.8 }, RIM_RADIUS_X - 3, RIM_RADIUS_Y - 1), artColors.soil),
  ];
}

export function drawPot(design: PotDesign): PotDrawing {
  const { profile, tone, back = [], decoration = [], front = [] } = design;
  return {
    opening: drawOpening(tone),
    body: [
      ...back,
      fillPath(traceRegion(profile), tone.base),
      ...decoration,
      fillPath(traceRegion(profile, { left: 0.52 }), artColors.shadow, 0.13),
      strokePath(traceRing(profile, 0), tone.detail, 1.6),
      ...front,
    ],
  };
}
