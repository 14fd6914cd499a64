import { sampleSine } from '../easing';
import { getPolarPoint, type Point } from './geometry';
import { COLORS } from './palette';
import {
  createArcPath,
  createPolylinePath,
  drawGroup,
  drawRectangle,
  fillPath,
  FRAME,
  strokePath,
} from './svg';

export function drawSky(color: string): string {
  return drawRectangle(0, 0, FRAME.width, FRAME.height, 0, color);
}

export function drawFarHill(color: string): string {
  return fillPath('M0 150Q70 118 150 144T360 134V203H0Z', color);
}

export function drawNearHill(color: string): string {
  return fillPath('M0 182Q100 162 190 170T360 168V203H0Z', color);
}

export function drawTree(base: Point, scale: number, color: string): string {
  return drawGroup({ ...base, scale }, [
    fillPath('M0-108Q28-60 20-38Q14-24 0-24T-20-38Q-28-60 0-108Z', color),
    strokePath('M0-60V0', COLORS.ink, 4),
  ]);
}

/** Draws a cloud that moves right by `speed` units a second and wraps around the frame. */
export function drawDriftingCloud(
  time: number,
  start: Point,
  speed: number,
  scale: number,
): string {
  const margin = 40;
  const x = ((start.x + margin + time * speed) % (FRAME.width + 2 * margin)) - margin;
  return drawGroup({ x, y: start.y, scale }, [
    drawRectangle(-28, -5, 56, 10, 5, COLORS.white),
    drawRectangle(-12, -13, 28, 14, 7, COLORS.white),
  ]);
}

/** Fills the frame below a wave at `y`. A negative `periodSeconds` reverses its direction. */
export function drawWater(time: number, y: number, periodSeconds: number, color: string): string {
  const points = Array.from({ length: FRAME.width / 6 + 1 }, (_, index) => ({
    x: index * 6,
    y: y + 2.6 * sampleSine(time, periodSeconds, index / 26),
  }));
  return fillPath(`${createPolylinePath(points)}V203H0Z`, color);
}

/** Draws an arrow along an arc. Angles are in degrees, clockwise from the top. */
export function drawArcArrow(
  center: Point,
  radius: number,
  fromAngle: number,
  toAngle: number,
  color: string,
): string {
  const rotation = toAngle + (toAngle > fromAngle ? 90 : -90);
  return [
    strokePath(createArcPath(center, radius, fromAngle, toAngle), color, 3),
    drawArrowhead(getPolarPoint(center, radius, toAngle), rotation, color),
  ].join('');
}

export function drawArrowhead(tip: Point, rotation: number, color: string): string {
  return drawGroup({ ...tip, rotation }, [strokePath('M-4.5 3.5L0-1.5L4.5 3.5', color, 3)]);
}

export function drawSpeechBubble(color: string, textColor: string): string[] {
  return [
    drawRectangle(-15, -11, 30, 20, 8, color),
    fillPath('M-9 7V15L0 8Z', color),
    strokePath('M-7-1h.01M0-1h.01M7-1h.01', textColor, 3.8),
  ];
}

const STARS = [
  { x: 34, y: 38, scale: 0.6 },
  { x: 72, y: 22, scale: 0.35 },
  { x: 58, y: 92, scale: 0.42 },
  { x: 282, y: 24, scale: 0.4 },
  { x: 298, y: 104, scale: 0.35 },
  { x: 340, y: 88, scale: 0.5 },
];

export function drawStars(time: number): string[] {
  return [
    drawGroup({ x: 318, y: 28, scale: 0.42 }, [
      fillPath('M0 0a44 44 0 1 0 36 62A37 37 0 0 1 0 0Z', COLORS.cream),
    ]),
    ...STARS.map(({ x, y, scale }, index) =>
      drawGroup({ x, y, scale: scale * (1 + 0.2 * sampleSine(time, 5, index * 0.37)) }, [
        fillPath('M0-12.5l3.5 9l9 3.5l-9 3.5l-3.5 9l-3.5-9l-9-3.5l9-3.5Z', COLORS.yellow),
      ]),
    ),
  ];
}
