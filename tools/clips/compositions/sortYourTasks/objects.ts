import { easeRamp, interpolateNumber } from '../../easing';
import { getPolarPoint, ORIGIN } from '../../video/geometry';
import { COLORS, interpolateColor } from '../../video/palette';
import {
  createPolylinePath,
  drawCircle,
  drawGroup,
  drawRectangle,
  fillPath,
  strokePath,
} from '../../video/svg';

const SUN_RAYS = [0, 45, 90, 135, 180, 225, 270, 315].map(angle =>
  createPolylinePath([getPolarPoint(ORIGIN, 9, angle), getPolarPoint(ORIGIN, 11, angle)]),
);

const CATEGORIES = {
  today: {
    color: COLORS.terracotta,
    icon: [drawCircle(ORIGIN, 5.4, COLORS.white), strokePath(SUN_RAYS.join(''), COLORS.white, 2)],
  },
  later: {
    color: COLORS.teal,
    icon: [
      drawRectangle(-9, -7.5, 18, 17, 3, COLORS.white),
      strokePath('M-4.5-10v3M4.5-10v3', COLORS.white, 2.2),
      strokePath('M-9-2.8H9', COLORS.teal, 1.2),
      strokePath('M-4.5 1.5h.01M0 1.5h.01M4.5 1.5h.01M-4.5 5.5h.01M0 5.5h.01', COLORS.teal, 2.4),
    ],
  },
  delegate: {
    color: COLORS.violet,
    icon: [
      drawCircle({ x: 4, y: -5 }, 4.2, COLORS.white),
      fillPath('M-3 9V7.5a7 7 0 0 1 14 0V9Z', COLORS.white),
      strokePath('M-12-1h7M-8-4l3 3l-3 3', COLORS.white, 2),
    ],
  },
};

export type Category = keyof typeof CATEGORIES;

interface CardState {
  /** The color of an unassigned card. */
  baseColor: string;
  category: Category;
  /** From 0 (plain card) to 1 (a sign in the color of `category`). */
  assignment: number;
  textLength: number;
}

/** Draws a task card centered on the origin. */
export function drawCard({ baseColor, category, assignment, textLength }: CardState): string[] {
  const color = interpolateColor(baseColor, CATEGORIES[category].color, assignment);
  const textColor = interpolateColor(COLORS.teal, COLORS.white, assignment);
  const outline = `M-29-6H${29 - 3 * assignment}L${29 + 4 * assignment} 0L${29 - 3 * assignment} 6H-29Z`;
  return [
    drawGroup({ y: 1.2 }, [strokePath(outline, `${COLORS.ink}22`, 5)]),
    fillPath(outline, color),
    strokePath(outline, color, 5),
    drawCircle({ x: -22, y: 0 }, 3, textColor),
    strokePath(`M-14 0h${textLength}`, textColor, 2.8),
  ];
}

/** Draws a signpost with the center of its icon at the origin. */
export function drawSignpost(category: Category): string[] {
  const { color, icon } = CATEGORIES[category];
  return [drawRectangle(-3, 0, 6, 170, 3, COLORS.ink), drawCircle(ORIGIN, 17, color), ...icon];
}

/** Draws an empty clipboard centered on the origin. */
export function drawClipboard(): string[] {
  return [
    drawRectangle(-41, -84, 82, 172, 8, COLORS.tealDark),
    drawRectangle(-37, -78, 74, 162, 5, COLORS.sandHalo),
    drawRectangle(-16, -88, 32, 13, 4, COLORS.ink),
    drawCircle({ x: 0, y: -83 }, 2.2, COLORS.yellow),
  ];
}

/** Draws a sheet of three steps below the origin. `unfolding` and `completion` range from 0 to 1. */
export function drawSteps(unfolding: number, completion: number): string[] {
  const rows = [30, 22, 27].map((textLength, index) => {
    const stepCompletion = index === 0 ? completion : 0;
    return drawGroup(
      { y: 18 + 12.5 * index, opacity: easeRamp(unfolding, 0.4 + 0.2 * index, 0.2) },
      [
        drawRectangle(
          -24,
          -4,
          8,
          8,
          2.4,
          interpolateColor(COLORS.greenHalo, COLORS.tealDark, stepCompletion),
        ),
        drawGroup({ x: -20, scale: stepCompletion }, [
          strokePath('M-2 0L-.5 1.6L2.2-1.6', COLORS.white, 1.3),
        ]),
        strokePath(
          `M-10 0h${textLength}`,
          interpolateColor(COLORS.teal, COLORS.greenHalo, stepCompletion),
          2.4,
        ),
      ],
    );
  });
  const height = interpolateNumber(0, 53, easeRamp(unfolding, 0, 0.5));
  return [drawRectangle(-29, 0, 56, height, 4, COLORS.white), ...rows];
}
