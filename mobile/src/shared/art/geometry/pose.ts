import { type Point, transformPath } from './path';

/** A template is a path drawn upright, with its base at (0, 0) and its tip at (0, -100). */
export const TEMPLATE_LENGTH = 100;

/** The placement of a template. `x` and `y` locate its base. */
export interface Pose extends Point {
  /** Direction at the base, in degrees clockwise from straight up. */
  angle: number;
  length: number;
  /** Degrees that the axis turns clockwise between the base and the tip. */
  bend?: number;
  widthScale?: number;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Wraps the template's vertical axis onto a circular arc of `radius`. */
function bendPoint({ x, y }: Point, radius: number): Point {
  const turn = -y / radius;
  return { x: radius - (radius - x) * Math.cos(turn), y: -(radius - x) * Math.sin(turn) };
}

/** Returns the function that maps a template's points to their position at `pose`. */
function createPoseTransform(pose: Pose): (point: Point) => Point {
  const { bend = 0, widthScale = 1 } = pose;
  const bendRadius = TEMPLATE_LENGTH / convertToRadians(bend);
  const scale = pose.length / TEMPLATE_LENGTH;
  const sine = Math.sin(convertToRadians(pose.angle)) * scale;
  const cosine = Math.cos(convertToRadians(pose.angle)) * scale;
  return point => {
    const widened = { x: point.x * widthScale, y: point.y };
    const { x, y } = bend === 0 ? widened : bendPoint(widened, bendRadius);
    return { x: pose.x + x * cosine - y * sine, y: pose.y + x * sine + y * cosine };
  };
}

/** Returns one path that holds a copy of `template` at each pose. */
export function placeTemplate(template: string, poses: Pose[]): string {
  return poses.map(pose => transformPath(template, createPoseTransform(pose))).join('');
}

/** Returns the position and direction of the axis at `fraction` (0 is the base, 1 the tip). */
export function getAxisPoint(pose: Pose, fraction: number): Point & { angle: number } {
  return {
    ...createPoseTransform(pose)({ x: 0, y: -TEMPLATE_LENGTH * fraction }),
    angle: pose.angle + (pose.bend ?? 0) * fraction,
  };
}
