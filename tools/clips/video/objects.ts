import { easeRamp, sampleSine } from '../easing';
import { ORIGIN } from './geometry';
import { COLORS } from './palette';
import {
  createPolylinePath,
  drawCircle,
  drawGroup,
  drawRectangle,
  fillPath,
  strokePath,
  type Transform,
} from './svg';

export function drawBalloon(transform: Transform): string {
  return drawGroup(transform, [
    strokePath('M-12 48L-8 66M12 48L8 66', COLORS.ink, 2.5),
    fillPath('M-14 50Q-46 26-44 0a44 41 0 0 1 88 0Q46 26 14 50Z', COLORS.terracotta),
    fillPath('M-7 50Q-34-10 0-41Q34-10 7 50Z', COLORS.white),
    drawRectangle(-12, 64, 24, 15, 4, COLORS.ink),
  ]);
}

export function drawKite(time: number, transform: Transform): string {
  const getTailPoint = (index: number) => ({
    x: -28 - 2.2 * index + 0.4 * index * sampleSine(time, 2.8, -index / 20),
    y: 54 + 2.2 * index + 0.3 * index * sampleSine(time, 2.8, -index / 20),
  });
  const tail = Array.from({ length: 23 }, (_, index) => getTailPoint(index));
  return drawGroup(transform, [
    strokePath(createPolylinePath(tail), COLORS.ink, 2.5),
    ...[9, 18].map(index =>
      drawGroup({ ...getTailPoint(index), rotation: 45 }, [
        fillPath('M-10-6V6L10-6V6Z', COLORS.terracotta),
      ]),
    ),
    fillPath('M20-38L-34-16L-28 54L34 18Z', COLORS.white),
    fillPath('M20-38L-34-16L0 0Z', COLORS.terracotta),
    fillPath('M-34-16L-28 54L0 0Z', COLORS.yellow),
    fillPath('M34 18L-28 54L0 0Z', COLORS.tealDark),
  ]);
}

/** `needleAngle` is in degrees, clockwise from the top. */
export function drawCompass(transform: Transform, needleAngle: number): string {
  return drawGroup(transform, [
    drawCircle(ORIGIN, 62, COLORS.ink),
    drawCircle(ORIGIN, 53, COLORS.white),
    strokePath('M0-46v7M0 39v7M-46 0h7M39 0h7', COLORS.ink, 3),
    drawGroup({ rotation: needleAngle }, [
      fillPath('M0-42L12 0H-12Z', COLORS.terracotta),
      fillPath('M0 42L12 0H-12Z', COLORS.teal),
    ]),
    drawCircle(ORIGIN, 5, COLORS.yellow),
  ]);
}

const LEAVES = [
  { y: -12, rotation: -52, scale: 0.85, color: COLORS.teal, growthStart: -1 },
  { y: -17, rotation: 50, scale: 0.9, color: COLORS.tealDark, growthStart: -1 },
  { y: -38, rotation: -46, scale: 0.8, color: COLORS.green, growthStart: 0.25 },
  { y: -54, rotation: 44, scale: 0.8, color: COLORS.teal, growthStart: 0.5 },
  { y: -72, rotation: 0, scale: 0.7, color: COLORS.tealDark, growthStart: 0.75 },
];

/** Draws a potted plant with the rim at the origin. `growth` from 0 to 1 adds three leaves. */
export function drawPlant(time: number, transform: Transform, growth: number): string {
  const stemHeight = 20 + 56 * Math.min(1, growth / 0.75);
  const leaves = LEAVES.map(({ y, rotation, scale, color, growthStart }) =>
    drawGroup({ y, rotation, scale: scale * easeRamp(growth, growthStart, 0.25) }, [
      fillPath('M0 0Q-28-30 0-60Q28-30 0 0Z', color),
    ]),
  );
  return drawGroup(transform, [
    drawGroup({ rotation: 2 * sampleSine(time, 6) }, [
      strokePath(`M0 4V${-stemHeight}`, COLORS.tealDark, 4),
      ...leaves,
    ]),
    fillPath('M-26 10H26L19 50H-19Z', COLORS.terracotta),
    drawRectangle(-31, 0, 62, 13, 4, COLORS.terracottaDark),
  ]);
}
