import type { Tone } from '../../theme/artColors';
import { fillPath, type Layer, strokePath } from '../geometry/layer';
import { traceSymmetricOutline } from '../geometry/path';
import { placeTemplate, type Pose } from '../geometry/pose';
import { createRange } from '../geometry/sequences';

const DEFAULT_VEIN_WIDTH = 0.8;
/** Closes a half leaf along its midrib, in segments short enough to follow a bend. */
const MIDRIB_RETURN = `${createRange(-100, 0, 11)
  .map(y => `L0 ${Math.round(y)}`)
  .join('')}Z`;

/** The templates of one kind of leaf. */
export interface LeafShape {
  /** The right edge, from the base to the tip. The left edge is its mirror image. */
  edge: string;
  /** Stroked in the tone's detail color. */
  veins?: string;
  veinWidth?: number;
  /** Filled with the tone's detail color. */
  variegation?: string;
}

/**
 * Draws one leaf per pose, with its right half shaded. All the leaves share the same few layers,
 * so leaves that overlap belong in separate calls.
 */
export function drawLeaves(shape: LeafShape, tone: Tone, poses: Pose[]): Layer[] {
  const { edge, veins, veinWidth = DEFAULT_VEIN_WIDTH, variegation } = shape;
  const layers = [
    drawFlatLeaves(edge, tone.base, poses),
    fillPath(placeTemplate(edge + MIDRIB_RETURN, poses), tone.shade),
  ];
  if (variegation) layers.push(fillPath(placeTemplate(variegation, poses), tone.detail));
  if (veins) layers.push(strokePath(placeTemplate(veins, poses), tone.detail, veinWidth));
  return layers;
}

/** Leaves of one tone at one depth. */
export interface LeafGroup {
  tone: Tone;
  poses: Pose[];
}

/** Draws `groups` from back to front. */
export function drawLeafGroups(shape: LeafShape, groups: LeafGroup[]): Layer[] {
  return groups.flatMap(({ tone, poses }) => drawLeaves(shape, tone, poses));
}

/** Draws unshaded leaves or petals as a single layer. */
export function drawFlatLeaves(edge: string, color: string, poses: Pose[]): Layer {
  return fillPath(placeTemplate(traceSymmetricOutline(edge), poses), color);
}

/** Assigns `tones` to `poses` in rotation, so that neighboring leaves differ. */
export function groupByTone(poses: Pose[], tones: Tone[]): LeafGroup[] {
  return tones.map((tone, toneIndex) => ({
    tone,
    poses: poses.filter((_, poseIndex) => poseIndex % tones.length === toneIndex),
  }));
}

export function getAllPoses(groups: LeafGroup[]): Pose[] {
  return groups.flatMap(group => group.poses);
}
