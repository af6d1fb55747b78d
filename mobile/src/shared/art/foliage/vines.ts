import type { Tone } from '../../theme/artColors';
import type { Pose } from '../geometry/pose';
import type { PlantDrawing } from '../plants/plantDrawing';
import { arrangeAlongStems, type StemLayout } from './arrangements';
import { drawLeafGroups, getAllPoses, groupByTone, type LeafGroup, type LeafShape } from './leaves';
import { drawStalks, drawStems } from './stems';

interface VineDesign {
  leaf: LeafShape;
  stemColor: string;
  /** The mound of leaves above the pot. */
  crown: LeafGroup[];
  /** The stems that trail in front of the pot, with the layout and tones of their leaves. */
  stems: Pose[];
  layout: StemLayout;
  tones: Tone[];
}

export function drawVine({
  leaf,
  stemColor,
  crown,
  stems,
  layout,
  tones,
}: VineDesign): PlantDrawing {
  const trailingLeaves = groupByTone(arrangeAlongStems(stems, layout), tones);
  return {
    back: [drawStalks(getAllPoses(crown), stemColor, 1.6), ...drawLeafGroups(leaf, crown)],
    front: [drawStems(stems, stemColor, 1.6), ...drawLeafGroups(leaf, trailingLeaves)],
  };
}
