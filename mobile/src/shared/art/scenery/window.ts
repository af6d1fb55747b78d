import { windowColors } from '../../theme/artColors';
import { fillPath, type Layer, strokePath, transformLayers } from '../geometry/layer';
import { traceEllipse } from '../geometry/path';
import { placeTemplate } from '../geometry/pose';
import type { IllustrationId } from '../plants/illustrations';
import { POT_HEIGHT } from '../pots/potDrawing';
import type { PotId } from '../pots/pots';
import { getPottedPlantLayers } from '../pottedPlant';
import { drawPlank, SHELF_PLANK_HEIGHT } from './plank';

export type WindowVariant = keyof typeof windowColors;

const SILL = { x: 20, y: 236, width: 280 };
export const SCENE_WIDTH = 320;
export const SCENE_HEIGHT = SILL.y + SHELF_PLANK_HEIGHT;

const LIGHT_CENTER = { x: 198, y: 74 };
const ARCH = 'M56 234L56 112C56 54.6 102.6 8 160 8C217.4 8 264 54.6 264 112L264 234Z';
const GLAZING_BARS = 'M160 8L160 234M56 122L264 122';
const FAR_HILLS = 'M56 176C92 150 124 156 160 174C196 156 232 146 264 162L264 234L56 234Z';
const NEAR_HILLS = 'M56 204C110 180 170 212 264 188L264 234L56 234Z';
const CLOUD =
  'M-70 0C-96 0 -94 -36 -66 -34C-62 -76 -4 -82 10 -46C30 -60 56 -48 56 -30C86 -34 90 0 64 0Z';
const STAR = 'M0 -100Q-14 -14 -100 0Q-14 14 0 100Q14 14 100 0Q14 -14 0 -100Z';
const CRESCENT = 'M10 -100C-50 -104 -100 -58 -100 0C-100 58 -50 104 10 100C-62 62 -62 -62 10 -100Z';

const CLOUDS = [
  { x: 112, y: 78, angle: 0, length: 28 },
  { x: 232, y: 112, angle: 0, length: 18 },
];
const STARS = [
  { x: 128, y: 44, angle: 0, length: 5.5 },
  { x: 96, y: 72, angle: 0, length: 3.5 },
  { x: 138, y: 86, angle: 0, length: 3 },
  { x: 78, y: 102, angle: 0, length: 2.5 },
  { x: 178, y: 30, angle: 0, length: 2.5 },
  { x: 244, y: 106, angle: 0, length: 4 },
  { x: 190, y: 140, angle: 0, length: 3 },
];
const PLANTS: { illustrationId: IllustrationId; potId: PotId; x: number; scale: number }[] = [
  { illustrationId: 'monstera', potId: 'terracotta', x: 82, scale: 0.76 },
  { illustrationId: 'cactus', potId: 'face', x: 174, scale: 0.44 },
  { illustrationId: 'pothos', potId: 'glazed', x: 250, scale: 0.56 },
];

function drawSky(variant: WindowVariant): Layer[] {
  const colors = windowColors[variant];
  const isDay = variant === 'day';
  const light = isDay
    ? traceEllipse(LIGHT_CENTER, 20)
    : placeTemplate(CRESCENT, [{ ...LIGHT_CENTER, angle: -28, length: 21 }]);
  const details = isDay ? placeTemplate(CLOUD, CLOUDS) : placeTemplate(STAR, STARS);
  return [
    fillPath(ARCH, colors.sky),
    fillPath(traceEllipse(LIGHT_CENTER, 44), colors.outerGlow),
    fillPath(traceEllipse(LIGHT_CENTER, 31), colors.innerGlow),
    fillPath(light, colors.light),
    fillPath(details, colors.skyDetail),
  ];
}

export function drawWindowScene(variant: WindowVariant): Layer[] {
  const colors = windowColors[variant];
  const plants = PLANTS.flatMap(({ illustrationId, potId, x, scale }) => {
    const origin = { x, y: SILL.y - POT_HEIGHT * scale };
    return transformLayers(getPottedPlantLayers(illustrationId, potId), origin, scale);
  });
  return [
    ...drawSky(variant),
    fillPath(FAR_HILLS, colors.farHills),
    fillPath(NEAR_HILLS, colors.nearHills),
    strokePath(ARCH, colors.frameShade, 14),
    strokePath(GLAZING_BARS, colors.frame, 4),
    strokePath(ARCH, colors.frame, 8),
    ...transformLayers(drawPlank(SILL.width), SILL, 1),
    ...plants,
  ];
}
