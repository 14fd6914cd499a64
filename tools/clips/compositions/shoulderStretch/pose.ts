import { easePulse, interpolateNumber, sampleSine } from '../../easing';
import { createArmPose, type FigurePose } from '../../video/figure';
import { getPolarPoint } from '../../video/geometry';
import type { Movements } from './timeline';

export function getPose(time: number, movements: Movements): FigurePose {
  const { slouch, shrug, roll, rollAngle, tilt, turn, nod, reach, shake, smile } = movements;
  // The circle starts at its lowest point and passes inward, upward and outward.
  const rollOffset = getPolarPoint({ x: 0, y: -6 }, 6, 180 + rollAngle);
  const getArmPose = (side: number) => {
    const extension = 9 * Math.max(0, -side * tilt);
    const swing = shake * sampleSine(time, 0.5, side / 4);
    return createArmPose(
      interpolateNumber(11 + extension - 3 * shrug + 7 * shake + 2 * swing, 157, reach),
      interpolateNumber(4 + 1.6 * extension + 10 * shake + 10 * swing, 178, reach),
    );
  };
  const blink = easePulse(time % 5, { start: 4.2, end: 4.6 }, 0.2);
  const eyeClosure = Math.min(1, 4 * (Math.abs(tilt) + nod + reach) + blink);
  return {
    head: {
      yaw: turn,
      pitch: nod + 0.45 * slouch,
      eyeOpening: (1 - eyeClosure) * (0.9 - 0.3 * slouch),
      gaze: { x: 0.8 * turn, y: slouch },
      smile: Math.max(smile, reach, 0.4 - 0.6 * slouch),
    },
    headTilt: 30 * tilt,
    shoulderOffset: {
      x: roll * rollOffset.x * 0.8 - shrug - 2 * slouch - reach,
      y: roll * rollOffset.y - 13.5 * shrug + 2 * slouch - 7 * reach + 0.5 * sampleSine(time, 5),
    },
    leftArm: getArmPose(-1),
    rightArm: getArmPose(1),
  };
}
