import { addReflection, formatPoint, traceSpline } from '../geometry/path';
import { TEMPLATE_LENGTH } from '../geometry/pose';
import { createRange } from '../geometry/sequences';

export const HEART_EDGE = 'M0 -4C8 20 44 14 44 -22C44 -58 12 -74 0 -100';
export const OVAL_EDGE = 'M0 0C18 -4 29 -22 29 -44C29 -70 12 -86 0 -100';
export const LANCE_EDGE = 'M0 0C10 -10 19 -26 19 -44C19 -66 7 -84 0 -100';
export const NEEDLE_EDGE = 'M0 0C14 -25 12 -65 0 -100';
export const PADDLE_EDGE = 'M0 0C14 -10 35 -36 35 -64C35 -86 18 -100 0 -100';

/** Returns a right edge from half-widths that are evenly spaced between the base and the tip. */
export function traceEdge(halfWidths: number[]): string {
  const spacing = TEMPLATE_LENGTH / (halfWidths.length - 1);
  return traceSpline(halfWidths.map((x, index) => ({ x, y: -index * spacing })));
}

export function traceMidrib(length = 88): string {
  return traceSpline(createRange(0, -length, 6).map(y => ({ x: 0, y })));
}

/** Returns a midrib and one pair of side veins per entry of `spans`, ordered from the base. */
export function tracePinnateVeins(spans: number[], rise = 14): string {
  const sideVeins = spans.map((span, index) => {
    const y = -8 - (index * 72) / spans.length;
    const control = formatPoint({ x: span * 0.6, y: y - rise * 0.3 });
    return `M${formatPoint({ x: 0, y })}Q${control} ${formatPoint({ x: span, y: y - rise })}`;
  });
  return traceMidrib() + addReflection(sideVeins.join(''));
}
