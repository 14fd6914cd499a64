import { easeProgress, easePulses, getProgress, interpolateNumber } from '../../easing';
import type { Interval } from '../../intervals';
import { getPolarPoint, ORIGIN, type Point } from '../../video/geometry';
import { COLORS } from '../../video/palette';
import { createPolylinePath, drawCircle, drawGroup, strokePath } from '../../video/svg';

export const BOX_CENTER: Point = { x: 180, y: 70 };
const BOX_HALF_SIZE = 51;
const BOX_CORNER_RADIUS = 16;
const PAUSE_ICON = 'M-2.2-3v6M2.2-3v6';
const PHASE_ICONS = ['M-3.6 1.6L0-2.2L3.6 1.6', PAUSE_ICON, 'M-3.6-1.6L0 2.2L3.6-1.6', PAUSE_ICON];

/** The point on the box outline at `position`, in sides, clockwise from the bottom left corner. */
function getBoxPoint(position: number): Point {
  const inset = BOX_HALF_SIZE - BOX_CORNER_RADIUS;
  const cornerIndex = Math.round(position);
  const cornerAngle = 225 + 90 * cornerIndex;
  const arcLength = (Math.PI / 2) * BOX_CORNER_RADIUS;
  const distance = (position - cornerIndex) * (2 * inset + arcLength);
  const arcDistance = Math.max(-arcLength / 2, Math.min(arcLength / 2, distance));
  const normalAngle = cornerAngle + (90 * arcDistance) / arcLength;
  const cornerCenter = getPolarPoint(BOX_CENTER, inset * Math.SQRT2, cornerAngle);
  const arcPoint = getPolarPoint(cornerCenter, BOX_CORNER_RADIUS, normalAngle);
  return getPolarPoint(arcPoint, distance - arcDistance, normalAngle + 90);
}

function createBoxPath(fromPosition: number, toPosition: number): string {
  const segmentCount = 1 + Math.ceil(40 * (toPosition - fromPosition));
  const points = Array.from({ length: segmentCount + 1 }, (_, index) =>
    getBoxPoint(interpolateNumber(fromPosition, toPosition, index / segmentCount)),
  );
  return createPolylinePath(points);
}

export function drawBox(time: number, phases: Interval[]): string[] {
  // Blending eased and linear progress slows the dot at each corner without stopping it.
  const position = phases.reduce(
    (sum, phase) => sum + (easeProgress(time, phase) + getProgress(time, phase)) / 2,
    0,
  );
  const icons = PHASE_ICONS.map((icon, iconIndex) => {
    const iconPhases = phases.filter((_, index) => index % PHASE_ICONS.length === iconIndex);
    return drawGroup({ scale: easePulses(time, iconPhases, 0.25) }, [
      strokePath(icon, COLORS.white, 2.2),
    ]);
  });
  return [
    strokePath(createBoxPath(0, 4), COLORS.white, 6),
    strokePath(createBoxPath(Math.max(0, position - 0.6), position), COLORS.terracotta, 6),
    drawGroup(getBoxPoint(position), [drawCircle(ORIGIN, 9.5, COLORS.tealDark), ...icons]),
  ];
}
