import { potTones } from '../../theme/artColors';
import { fillPath } from '../geometry/layer';
import { drawPot, type PotDrawing } from './potDrawing';
import { traceRegion, type PotProfile } from './potSurface';

export function drawTerracottaPot(): PotDrawing {
  const tone = potTones.terracotta;
  const profile: PotProfile = { height: 58, radii: [31, 27, 24], cornerRadius: 3 };
  const decoration = [fillPath(traceRegion(profile, { top: 12, bottom: 15 }), tone.shade)];
  return drawPot({ profile, tone, decoration });
}
