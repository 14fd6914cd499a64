import { interpolateNumber } from '../easing';
import { getPolarPoint, ORIGIN, type Point } from './geometry';
import { COLORS } from './palette';
import { drawCircle, drawClippedGroup, drawGroup, fillPath, strokePath } from './svg';

export interface HeadAppearance {
  skinColor: string;
  skinShadeColor: string;
  hairstyle: 'bun' | 'bob' | 'curls';
}

export interface HeadPose {
  /** From -1 (turned to the left of the frame) to 1. */
  yaw: number;
  /** From 0 (level) to 1 (chin on the chest). */
  pitch: number;
  /** From 0 (closed) to 1. */
  eyeOpening: number;
  /** Pupil offset, from -1 to 1 on each axis. */
  gaze: Point;
  /** From 0 to 1. */
  smile: number;
}

const FACE_PATH = 'M-21-4C-21-19-12-26 0-26S21-19 21-4C21 13 13 25 0 25S-21 13-21-4Z';

function drawEye(side: number, { eyeOpening, gaze, yaw }: HeadPose): string {
  const lidY = interpolateNumber(3.6, -4.8, eyeOpening);
  const lowerY = interpolateNumber(3.6, 3.9, eyeOpening);
  const lidPath = `M-5.2 0C-3.8 ${lidY} 3.8 ${lidY} 5.2 0`;
  const eyePath = `${lidPath}C3.8 ${lowerY} -3.8 ${lowerY} -5.2 0Z`;
  const browY = -5.8 - eyeOpening + Math.min(0, gaze.y);
  return drawGroup({ x: side * (9 - Math.abs(yaw)), scaleX: 1 - 0.25 * Math.max(0, side * yaw) }, [
    fillPath(eyePath, COLORS.white),
    drawClippedGroup(`eye${side}`, eyePath, [
      drawGroup({ x: 2.6 * gaze.x, y: 1.5 * gaze.y - 0.6 }, [
        drawCircle(ORIGIN, 3.1, COLORS.ink),
        drawCircle({ x: 1, y: -0.8 }, 0.7, COLORS.white),
      ]),
    ]),
    strokePath(lidPath, COLORS.ink, 1.3),
    strokePath(`M-3.6 ${browY}q3.6-1.6 7.2 0`, COLORS.ink, 1.1),
  ]);
}

function drawFeatures(pose: HeadPose, { skinShadeColor }: HeadAppearance): string {
  const { yaw, pitch, smile } = pose;
  const noseX = 2.5 * yaw;
  return drawGroup({ x: 7.6 * yaw, y: 1 + 9 * pitch }, [
    ...[-1, 1].flatMap(side => [
      drawCircle({ x: side * 13, y: 9 - 2 * pitch }, 3.6, `${COLORS.terracotta}55`),
      drawEye(side, pose),
    ]),
    strokePath(`M${noseX - 2.2} ${7.5 - pitch}q2.2 2.2 4.4 0`, skinShadeColor, 1.7),
    strokePath(
      `M${-4 - smile} ${14 - 3 * pitch}q${4 + smile} ${2.6 + 3 * smile} ${8 + 2 * smile} 0`,
      COLORS.ink,
      1.4,
    ),
  ]);
}

/** Is separate from `drawHead`, because it lies behind the neck. */
export function drawBackHair({ yaw, pitch }: HeadPose, { hairstyle }: HeadAppearance): string {
  const center = { x: -0.8 * yaw, y: -7.5 };
  if (hairstyle === 'bun') {
    const bun = drawCircle({ x: -11 * yaw, y: -34 + 3 * pitch }, 9, COLORS.ink);
    return bun + drawCircle(center, 24, COLORS.ink);
  }
  if (hairstyle === 'bob') {
    return drawGroup({ x: center.x }, [
      fillPath('M-26-5a26 26 0 0 1 52 0L28 14q0 7-8 7H-20q-8 0-8-7Z', COLORS.ink),
    ]);
  }
  const curlAngles = [-100, -75, -50, -25, 0, 25, 50, 75, 100];
  return curlAngles
    .map(angle => drawCircle(getPolarPoint(center, 20, angle), 9.5, COLORS.ink))
    .join('');
}

function drawFrontHair({ yaw, pitch }: HeadPose, { hairstyle }: HeadAppearance): string {
  const hairlinePath =
    hairstyle !== 'curls'
      ? 'M-40 6Q-24 4-20-6Q-5-9 5-19Q11-10 20-6Q24 4 40 6V-45H-40Z'
      : 'M-40 8Q-23 6-20-9q6 1 8-6q6 4 12-1q6 5 12 1q2 7 8 6Q23 6 40 8V-45H-40Z';
  return drawGroup({ x: 6 * yaw, y: 9 * pitch }, [fillPath(hairlinePath, COLORS.ink)]);
}

/** Draws a head centered on the origin. */
export function drawHead(pose: HeadPose, appearance: HeadAppearance): string[] {
  const ears = [-1, 1].map(side => {
    const x = side * (21.5 - 5 * Math.max(0, side * pose.yaw));
    return drawCircle({ x, y: 3 }, 4.4, appearance.skinShadeColor);
  });
  return [
    ...ears,
    fillPath(FACE_PATH, appearance.skinColor),
    drawClippedGroup('face', FACE_PATH, [drawFeatures(pose, appearance)]),
    // The larger clip path hides the antialiased edge of the face under the hair.
    drawClippedGroup('hair', 'M-21.6 0C-23-20-13-28 0-28S23-20 21.6 0Z', [
      drawFrontHair(pose, appearance),
    ]),
  ];
}
