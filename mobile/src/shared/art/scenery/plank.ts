import { artColors, woodTone } from '../../theme/artColors';
import { fillPath, type Layer, strokePath } from '../geometry/layer';
import { traceEllipse, traceSpline, transformPath } from '../geometry/path';
import { createRange, getJitter } from '../geometry/sequences';

export const SHELF_PLANK_HEIGHT = 34;

const BOARD_THICKNESS = 14;
const BRACKET_INSET = 16;
const GRAIN_SPACING = 46;
const SHADOW_DEPTHS = [2, 4, 6, 9, 12];
const BRACKET = 'M-5 0L5 0L5 7C5 11 3 12 3 16C3 21 -3 21 -3 16C-3 12 -5 11 -5 7Z';

function traceBoard(left: number, right: number, top: number, bottom: number, radius: number) {
  return [
    `M${left + radius} ${top}Q${left} ${top} ${left} ${top + radius}`,
    `L${left} ${bottom - radius}Q${left} ${bottom} ${left + radius} ${bottom}`,
    `L${right - radius} ${bottom}Q${right} ${bottom} ${right} ${bottom - radius}`,
    `L${right} ${top + radius}Q${right} ${top} ${right - radius} ${top}Z`,
  ].join('');
}

function traceGrain(width: number): string {
  const lineCount = Math.max(2, Math.round(width / GRAIN_SPACING));
  const halfLength = Math.min(32, width / 6);
  const centers = createRange(halfLength + 6, width - halfLength - 6, lineCount);
  const lines = centers.map((center, lineIndex) => {
    const y = lineIndex % 2 === 0 ? 6.5 : 9.5;
    return traceSpline(
      createRange(center - halfLength, center + halfLength, 4).map((x, pointIndex) => ({
        x,
        y: y + getJitter(lineIndex * 4 + pointIndex) * 0.9,
      })),
    );
  });
  const knot = traceEllipse({ x: width * 0.68, y: 8 }, 4, 1.3);
  return lines.join('') + knot;
}

function placeAtBrackets(path: string, width: number): string {
  return [BRACKET_INSET, width - BRACKET_INSET]
    .map(center => transformPath(path, ({ x, y }) => ({ x: center + x, y: BOARD_THICKNESS + y })))
    .join('');
}

/** Draws a wall shelf from the front, with the top left corner of its board at (0, 0). */
export function drawPlank(width: number): Layer[] {
  // Stacked translucent bands give a soft shadow without an SVG filter.
  const shadow = SHADOW_DEPTHS.map(depth =>
    fillPath(traceBoard(3, width - 3, 0, BOARD_THICKNESS + depth, depth), artColors.shadow, 0.04),
  );
  return [
    ...shadow,
    fillPath(placeAtBrackets(BRACKET, width), woodTone.shade),
    fillPath(placeAtBrackets(traceEllipse({ x: 0, y: 7 }, 1.3), width), woodTone.detail),
    fillPath(traceBoard(0, width, 0, BOARD_THICKNESS + 0.5, 3), woodTone.shade),
    fillPath(traceBoard(0, width, 0, BOARD_THICKNESS - 1.5, 2), woodTone.base),
    fillPath(traceBoard(0, width, 0, 3.5, 1.7), woodTone.detail),
    strokePath(traceGrain(width), woodTone.shade, 0.7, 0.55),
  ];
}
