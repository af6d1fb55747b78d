import { artColors, potTones } from '../../theme/artColors';
import { fillPath, strokePath } from '../geometry/layer';
import { addReflection, tracePolyline } from '../geometry/path';
import { createRange } from '../geometry/sequences';
import { drawOpening, drawPot, POT_HEIGHT, type PotDrawing } from './potDrawing';
import { getSurfacePoint, type PotProfile, traceRing } from './potSurface';

const BASKET_HANDLE = 'M33 12C48 8 48 -8 33 1';

export function drawBasketPot(): PotDrawing {
  const tone = potTones.straw;
  const profile: PotProfile = { height: POT_HEIGHT, radii: [39, 42, 29], cornerRadius: 5 };
  const rowDepths = createRange(1, 48, 7);
  const strands = rowDepths.flatMap((depth, rowIndex) => {
    const slant = 0.06 * (-1) ** rowIndex;
    return createRange(-1.2, 1.2, 12).map(angle =>
      tracePolyline([
        getSurfacePoint(profile, Math.sin(angle - slant), depth + 2),
        getSurfacePoint(profile, Math.sin(angle + slant), depth + 6.5),
      ]),
    );
  });
  return drawPot({
    profile,
    tone: { ...tone, base: tone.shade },
    back: [strokePath(addReflection(BASKET_HANDLE), tone.shade, 3.2)],
    decoration: [
      strokePath(strands.join(''), tone.base, 4.6),
      strokePath(strands.join(''), tone.detail, 1.2),
    ],
    front: [strokePath(traceRing(profile, 0.5), tone.base, 3.4)],
  });
}

export function drawConcretePot(): PotDrawing {
  const tone = potTones.concrete;
  const body = 'M-34 0L-42 28L-26 58L26 58L42 28L34 0L18 4.4L0 5L-18 4.4Z';
  const litFacets = 'M-34 0L-42 28L-18 33ZM0 5L-18 33L18 33Z';
  const shadedFacets = 'M34 0L18 33L42 28ZM-18 33L0 58L18 33ZM-42 28L-26 58L-18 33Z';
  const darkFacet = 'M18 33L26 58L42 28Z';
  return {
    opening: drawOpening(tone),
    body: [
      fillPath(body, tone.base),
      fillPath(litFacets, tone.detail),
      fillPath(shadedFacets, tone.shade),
      fillPath(darkFacet, artColors.shadow, 0.35),
    ],
  };
}

export function drawSlatePot(): PotDrawing {
  const profile: PotProfile = { height: POT_HEIGHT, radii: [33, 31, 29], cornerRadius: 5 };
  const zigzags = [20, 28].map(depth =>
    tracePolyline(
      createRange(-1.35, 1.35, 11).map((angle, index) =>
        getSurfacePoint(profile, Math.sin(angle), depth + (index % 2) * 8),
      ),
    ),
  );
  const pattern = traceRing(profile, 13) + zigzags.join('') + traceRing(profile, 43);
  return drawPot({
    profile,
    tone: potTones.slate,
    decoration: [strokePath(pattern, potTones.chalk.base, 1.5)],
  });
}
