import { logoColors } from '../../theme/artColors';
import { fillPath, type Layer, strokePath } from '../geometry/layer';
import { traceEllipse } from '../geometry/path';
import { placeTemplate, TEMPLATE_LENGTH } from '../geometry/pose';
import { createRange } from '../geometry/sequences';

const SUN_CENTER = { x: 512, y: 462 };
const WINDOW = 'M272 740L272 470C272 337 379 230 512 230C645 230 752 337 752 470L752 740Z';
const SUN_RAY = 'M0 -144L0 -180';
const SILL = 'M262 758L762 758';
const SPROUT_STEM = 'M512 740C512 700 508 680 518 640';
const SPROUT_LEAVES =
  'M510 668C502 570 566 510 672 514C676 616 612 674 510 668Z' +
  'M514 694C424 704 370 656 366 568C460 560 518 606 514 694Z';

/** Draws the mark of assets/logo.svg, in the same 1024-unit square. */
export function drawLogo(): Layer[] {
  const rays = createRange(-90, 90, 7).map(angle => ({
    ...SUN_CENTER,
    angle,
    length: TEMPLATE_LENGTH,
  }));
  return [
    fillPath(WINDOW, logoColors.window),
    fillPath(traceEllipse(SUN_CENTER, 104), logoColors.sun),
    strokePath(placeTemplate(SUN_RAY, rays), logoColors.sun, 24),
    strokePath(SPROUT_STEM, logoColors.sprout, 22),
    fillPath(SPROUT_LEAVES, logoColors.sprout),
    strokePath(SILL, logoColors.sill, 56),
  ];
}
