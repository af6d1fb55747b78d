import type { Layer } from '../geometry/layer';
import { arrangeAlongStems, type StemLayout } from './arrangements';
import { drawFlatLeaves, type LeafGroup } from './leaves';
import { drawStems } from './stems';

export interface FrondShape {
  leafletEdge: string;
  layout: StemLayout;
  stemWidth: number;
}

/** Draws each pose of `groups` as a stem lined with leaflets. */
export function drawFronds(shape: FrondShape, groups: LeafGroup[]): Layer[] {
  return groups.flatMap(({ tone, poses }) => [
    drawFlatLeaves(shape.leafletEdge, tone.base, arrangeAlongStems(poses, shape.layout)),
    drawStems(poses, tone.shade, shape.stemWidth),
  ]);
}
