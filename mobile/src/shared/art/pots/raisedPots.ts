import { potTones, woodTone } from '../../theme/artColors';
import { fillPath, strokePath } from '../geometry/layer';
import { addReflection, traceEllipse } from '../geometry/path';
import { createRange } from '../geometry/sequences';
import { drawPot, type PotDrawing } from './potDrawing';
import { type PotProfile, traceMeridian, traceRegion, traceRing } from './potSurface';

const STAND_FRAME = 'M-36 20L-36 40L-39 55.5M36 20L36 40L39 55.5M-36 43L36 43';
const STAND_FRONT_LEG = 'M0 26L0 55.5';
const URN_FOOT = 'M-8 44C-6 52 -14 53 -20 55Q-22 58 -19 58L19 58Q22 58 20 55C14 53 6 52 8 44Z';

export function drawStandPot(): PotDrawing {
  return drawPot({
    profile: { height: 42, radii: [34, 34, 34], cornerRadius: 8 },
    tone: potTones.mustard,
    front: [strokePath(STAND_FRAME + STAND_FRONT_LEG, woodTone.shade, 5)],
  });
}

export function drawCopperPot(): PotDrawing {
  const tone = potTones.copper;
  const profile: PotProfile = { height: 47, radii: [33, 44, 12], cornerRadius: 2 };
  const handles = addReflection(traceEllipse({ x: 38, y: 16 }, 6, 7));
  const flutes = createRange(-0.8, 0.8, 7).map(offset => traceMeridian(profile, offset, 25, 45));
  return drawPot({
    profile,
    tone,
    back: [strokePath(handles, tone.shade, 2.6), fillPath(URN_FOOT, tone.shade)],
    decoration: [
      fillPath(traceRegion(profile, { left: -0.68, right: -0.36 }), tone.detail, 0.7),
      strokePath(traceRing(profile, 6) + traceRing(profile, 21) + flutes.join(''), tone.shade, 1.2),
    ],
  });
}
