import { interpolateNumber } from '../easing';
import { getAngle, getPolarPoint, interpolateFields, ORIGIN, type Point } from './geometry';
import { drawBackHair, drawHead, type HeadAppearance, type HeadPose } from './head';
import { COLORS } from './palette';
import {
  createPolylinePath,
  drawCircle,
  drawGroup,
  drawRectangle,
  fillPath,
  strokePath,
} from './svg';

export interface Appearance extends HeadAppearance {
  shirtColor: string;
}

/** Offsets from the shoulder joint, with x pointing away from the body. */
export interface ArmPose {
  elbow: Point;
  wrist: Point;
  /** 1 shows the back of the hand; smaller values turn it edge-on. */
  handWidth: number;
  /** Degrees relative to the forearm, away from the body. */
  handRotation: number;
}

export interface FigurePose {
  head: HeadPose;
  /** Degrees, clockwise. */
  headTilt: number;
  /** Offset of both shoulder joints, with x pointing away from the body. */
  shoulderOffset: Point;
  /** The arms on the left and right side of the frame. */
  leftArm: ArmPose;
  rightArm: ArmPose;
}

const SHOULDER: Point = { x: 28, y: 17 };

/** Angles are in degrees from hanging down (0) to pointing up (180). */
export function createArmPose(upperArmAngle: number, forearmAngle: number): ArmPose {
  const elbow = getPolarPoint(ORIGIN, 46, 180 - upperArmAngle);
  const wrist = getPolarPoint(elbow, 41, 180 - forearmAngle);
  return { elbow, wrist, handWidth: 0.85, handRotation: 0 };
}

export function interpolateArmPose(from: ArmPose, to: ArmPose, progress: number): ArmPose {
  return {
    elbow: interpolateFields(from.elbow, to.elbow, progress),
    wrist: interpolateFields(from.wrist, to.wrist, progress),
    handWidth: interpolateNumber(from.handWidth, to.handWidth, progress),
    handRotation: interpolateNumber(from.handRotation, to.handRotation, progress),
  };
}

function drawLimb(
  from: Point,
  fromRadius: number,
  to: Point,
  toRadius: number,
  color: string,
): string {
  const angle = getAngle(from, to);
  const outline = createPolylinePath([
    getPolarPoint(from, fromRadius, angle - 90),
    getPolarPoint(to, toRadius, angle - 90),
    getPolarPoint(to, toRadius, angle + 90),
    getPolarPoint(from, fromRadius, angle + 90),
  ]);
  return (
    drawCircle(from, fromRadius, color) + fillPath(outline, color) + drawCircle(to, toRadius, color)
  );
}

function drawHand(
  { elbow, wrist, handWidth, handRotation }: ArmPose,
  appearance: Appearance,
): string {
  const rotation = getAngle(elbow, wrist) + handRotation;
  const color = appearance.skinShadeColor;
  return drawGroup({ ...wrist, rotation, scaleX: handWidth }, [
    fillPath('M-4.6 1Q-8-6-8-15V-20L-2-24H6L8-22V-15Q8-6 4.6 1Z', color),
    strokePath('M-6-13V-21.5M-2-13V-25M2-13V-26.5M6-13V-24.5', color, 4),
    strokePath('M4-4Q9.5-8 10.5-14', color, 4.2),
    strokePath('M-4-15.5V-22M0-16.5V-25M4-16V-24.5', `${COLORS.ink}38`, 0.7),
  ]);
}

function drawArm(pose: ArmPose, appearance: Appearance): string[] {
  const { shirtColor, skinShadeColor } = appearance;
  const sleeveLength = 0.6 * Math.hypot(pose.elbow.x, pose.elbow.y);
  return [
    drawLimb(ORIGIN, 8, pose.elbow, 6.8, skinShadeColor),
    drawGroup({ rotation: getAngle(ORIGIN, pose.elbow) }, [
      fillPath(`M-11 0a11 11 0 0 0 22 0L9.2 ${-sleeveLength}H-9.2Z`, shirtColor),
      drawRectangle(-9.6, -sleeveLength - 3, 19.2, 4.2, 1.8, COLORS.white),
    ]),
    drawLimb(pose.elbow, 6.8, pose.wrist, 4.6, skinShadeColor),
    drawHand(pose, appearance),
  ];
}

function drawTorso(shoulder: Point, { shirtColor }: Appearance): string[] {
  // The shoulder line meets the round sleeve cap at a tangent.
  const slope = getAngle({ x: 10, y: 8 }, shoulder) - 90;
  const { x, y } = getPolarPoint(shoulder, 11, slope);
  const shrugBulge = Math.max(0, -3 - y) / 3;
  const half = `M-1-3H10Q${(10 + x) / 2} ${y / 2 - 1.5 - shrugBulge} ${x} ${y}L${shoulder.x + 3} ${shoulder.y + 6}C24 42 22 72 27 98H-1Z`;
  return [
    fillPath('M-26 96H26Q32 130 29 190H4L0 132L-4 190H-29Q-32 130-26 96Z', COLORS.tealDark),
    ...[-1, 1].map(scaleX => drawGroup({ scaleX }, [fillPath(half, shirtColor)])),
  ];
}

/** Draws a front-facing person with the base of the neck at the origin. */
export function drawFigure(pose: FigurePose, appearance: Appearance): string[] {
  const { head, headTilt, shoulderOffset } = pose;
  const shoulder = { x: SHOULDER.x + shoulderOffset.x, y: SHOULDER.y + shoulderOffset.y };
  const neckTop = getPolarPoint(ORIGIN, 14, headTilt * 0.6);
  const headCenter = getPolarPoint(neckTop, 17 - 7 * head.pitch, headTilt);
  const headTransform = { x: headCenter.x + 3 * head.yaw, y: headCenter.y, rotation: headTilt };
  return [
    drawGroup(headTransform, [drawBackHair(head, appearance)]),
    ...drawTorso(shoulder, appearance),
    fillPath('M-12.6-2.2L-9-3.8H9L12.6-2.2A12.6 13 0 0 1-12.6-2.2Z', COLORS.white),
    fillPath('M-9-3.4A9 10.6 0 0 0 9-3.4Z', appearance.skinShadeColor),
    drawLimb({ x: 0, y: -1.8 }, 8.9, neckTop, 8, appearance.skinShadeColor),
    drawGroup(headTransform, drawHead(head, appearance)),
    drawGroup({ x: -shoulder.x, y: shoulder.y, scaleX: -1 }, drawArm(pose.leftArm, appearance)),
    drawGroup(shoulder, drawArm(pose.rightArm, appearance)),
  ];
}
