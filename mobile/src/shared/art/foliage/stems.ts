import { type Layer, strokePath } from '../geometry/layer';
import { formatPoint, type Point } from '../geometry/path';
import { placeTemplate, type Pose, TEMPLATE_LENGTH } from '../geometry/pose';
import { traceMidrib } from './leafTemplates';

/** Draws an arching stalk from the soil to each point of `leafBases`. */
export function drawStalks(leafBases: Point[], color: string, width: number): Layer {
  const stalks = leafBases.map(({ x, y }) => {
    const start = formatPoint({ x: x * 0.2, y: 5 });
    const control = formatPoint({ x: x * 0.3, y: y * 0.7 });
    return `M${start}Q${control} ${formatPoint({ x, y })}`;
  });
  return strokePath(stalks.join(''), color, width);
}

/** Draws the axis of each pose. */
export function drawStems(stems: Pose[], color: string, width: number): Layer {
  return strokePath(placeTemplate(traceMidrib(TEMPLATE_LENGTH), stems), color, width);
}
