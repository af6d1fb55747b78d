import { artColors, potTones } from '../../theme/artColors';
import { arrangeAlongStems, arrangeWhorls } from '../foliage/arrangements';
import { LANCE_EDGE, PADDLE_EDGE } from '../foliage/leafTemplates';
import { drawFlatLeaves } from '../foliage/leaves';
import { drawStems } from '../foliage/stems';
import { fillPath, type Layer, strokePath } from '../geometry/layer';
import { traceEllipse } from '../geometry/path';
import { drawPot, POT_HEIGHT, type PotDrawing } from './potDrawing';
import {
  getSurfacePoint,
  type PotProfile,
  traceMeridian,
  traceRegion,
  traceRing,
} from './potSurface';

const DRIP_DEPTHS = [19, 26, 17, 30, 21, 16, 25];
const TEACUP_HANDLE = 'M33 13C58 4 60 38 26 40';
const TEACUP_SAUCER = 'M-46 50Q-38 58 -22 58L22 58Q38 58 46 50Q0 54 -46 50Z';

function drawGloss(profile: PotProfile): Layer {
  return strokePath(traceMeridian(profile, -0.78, 14, 36), artColors.highlight, 3, 0.35);
}

export function drawGlazedPot(): PotDrawing {
  const tone = potTones.ocean;
  const profile: PotProfile = { height: POT_HEIGHT, radii: [46, 44, 22], cornerRadius: 2 };
  const drips = DRIP_DEPTHS.map((depth, index) =>
    traceMeridian(profile, -0.81 + index * 0.27, 8, depth - 4),
  );
  const decoration = [
    fillPath(traceRegion(profile, { bottom: 12 }), tone.detail),
    strokePath(drips.join(''), tone.detail, 7.5),
  ];
  return drawPot({ profile, tone, decoration, front: [drawGloss(profile)] });
}

export function drawPorcelainPot(): PotDrawing {
  const tone = potTones.porcelain;
  const profile: PotProfile = { height: POT_HEIGHT, radii: [38, 44, 21], cornerRadius: 1 };
  const petals = arrangeWhorls([{ x: 0, y: 31, angle: 0, length: 12, widthScale: 0.8 }], 6);
  const sprigs = [-1, 1].map(side => ({
    x: side * 13,
    y: 33,
    angle: side * 100,
    length: 15,
    bend: side * -50,
  }));
  const leaves = arrangeAlongStems(sprigs, {
    nodeCount: 2,
    start: 0.1,
    angles: [48, 44],
    lengths: [9, 9, 8],
  });
  const bands = traceRegion(profile, { bottom: 6 }) + traceRegion(profile, { top: 52 });
  const decoration = [
    fillPath(bands, tone.shade),
    strokePath(traceRing(profile, 9) + traceRing(profile, 48), tone.shade, 0.9),
    drawFlatLeaves(PADDLE_EDGE, tone.shade, petals),
    drawFlatLeaves(LANCE_EDGE, tone.shade, leaves),
    drawStems(sprigs, tone.shade, 0.9),
  ];
  return drawPot({ profile, tone, decoration });
}

export function drawTeacupPot(): PotDrawing {
  const tone = potTones.cherry;
  const profile: PotProfile = { height: 54, radii: [37, 36, 19], cornerRadius: 2 };
  const dotRows = [
    { depth: 11, offsets: [-0.74, -0.26, 0.26, 0.74] },
    { depth: 25, offsets: [-0.54, 0, 0.54] },
    { depth: 39, offsets: [-0.32, 0.32] },
  ];
  const dots = dotRows.flatMap(({ depth, offsets }) =>
    offsets.map(offset =>
      traceEllipse(getSurfacePoint(profile, offset, depth), 3.8 - Math.abs(offset), 3.8),
    ),
  );
  return drawPot({
    profile,
    tone,
    back: [strokePath(TEACUP_HANDLE, tone.shade, 6)],
    decoration: [fillPath(dots.join(''), tone.detail)],
    front: [fillPath(TEACUP_SAUCER, tone.shade)],
  });
}
