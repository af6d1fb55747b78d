import { potTones } from '../../theme/artColors';
import { fillPath, strokePath } from '../geometry/layer';
import { addReflection, traceEllipse } from '../geometry/path';
import { createRange, getJitter } from '../geometry/sequences';
import { drawPot, POT_HEIGHT, type PotDrawing } from './potDrawing';
import { getSurfacePoint, type PotProfile, traceMeridian, traceRegion } from './potSurface';

const SAUCER =
  'M-31 50Q-33 50 -32 52L-30 56Q-29 58 -26 58L26 58Q29 58 30 56L32 52Q33 50 31 50Q0 53 -31 50Z';

export function drawTerracottaPot(): PotDrawing {
  const tone = potTones.terracotta;
  const profile: PotProfile = { height: POT_HEIGHT, radii: [30, 27, 23], cornerRadius: 3 };
  const collar: PotProfile = { ...profile, radii: [36, 30, 30] };
  return drawPot({
    profile,
    tone,
    decoration: [fillPath(traceRegion(profile, { top: 11, bottom: 15 }), tone.shade)],
    front: [
      fillPath(traceRegion(collar, { bottom: 12 }), tone.detail),
      fillPath(traceRegion(collar, { bottom: 12, left: 0.52 }), tone.base),
      fillPath(SAUCER, tone.shade),
    ],
  });
}

export function drawRibbedPot(): PotDrawing {
  const tone = potTones.chalk;
  const profile: PotProfile = { height: POT_HEIGHT, radii: [34, 34, 33], cornerRadius: 14 };
  const ribs = createRange(-1.15, 1.15, 10).map(angle =>
    traceMeridian(profile, Math.sin(angle), 5, 50),
  );
  const decoration = [
    strokePath(ribs.join(''), tone.shade, 1.7),
    fillPath(traceRegion(profile, { top: 50 }), potTones.sand.base),
  ];
  return drawPot({ profile, tone, decoration });
}

export function drawSpeckledPot(): PotDrawing {
  const { chalk, sand } = potTones;
  const profile: PotProfile = { height: POT_HEIGHT, radii: [35, 46, 30], cornerRadius: 6 };
  const speckles = createRange(5, 54, 44).map((depth, index) =>
    traceEllipse(getSurfacePoint(profile, 0.92 * getJitter(index), depth), 0.6 + (index % 3) * 0.2),
  );
  const decoration = [
    fillPath(traceRegion(profile, { top: 30 }), sand.base),
    fillPath(speckles.join(''), sand.shade),
  ];
  return drawPot({ profile, tone: chalk, decoration });
}

const FACE = 'M-21 25Q-15 32 -9 25M9 25Q15 32 21 25M-5 39Q0 44 5 39';

export function drawFacePot(): PotDrawing {
  const tone = potTones.blush;
  const profile: PotProfile = { height: POT_HEIGHT, radii: [38, 38, 28], cornerRadius: 14 };
  const cheeks = addReflection(traceEllipse({ x: 21, y: 37 }, 5.5, 4));
  const decoration = [
    fillPath(cheeks, potTones.cherry.base, 0.4),
    strokePath(FACE, tone.shade, 1.8),
  ];
  return drawPot({ profile, tone, decoration });
}
