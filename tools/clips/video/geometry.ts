import { interpolateNumber } from '../easing';

export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

/** The point at `distance` from `center`. `angle` is in degrees, clockwise from the top. */
export function getPolarPoint(center: Point, distance: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: center.x + distance * Math.sin(radians), y: center.y - distance * Math.cos(radians) };
}

/** The direction from `from` to `to` in degrees, clockwise from the top. */
export function getAngle(from: Point, to: Point): number {
  return (Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI;
}

/** Interpolates every field of two objects of numbers, such as points or transforms. */
export function interpolateFields<Key extends string>(
  from: Record<Key, number>,
  to: Record<NoInfer<Key>, number>,
  progress: number,
): Record<Key, number> {
  const result = { ...from };
  for (const key in from) {
    result[key] = interpolateNumber(from[key], to[key], progress);
  }
  return result;
}
