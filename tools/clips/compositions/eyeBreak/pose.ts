import { sampleSine } from '../../easing';
import {
  type ArmPose,
  createArmPose,
  type FigurePose,
  interpolateArmPose,
} from '../../video/figure';
import type { Movements } from './timeline';

const RESTING_ARM = createArmPose(11, 2);
const RUBBING_ARM: ArmPose = {
  elbow: { x: 9, y: 44 },
  wrist: { x: -23.4, y: 30 },
  handWidth: 0.55,
  handRotation: 64,
};
const PALMING_ARM: ArmPose = {
  elbow: { x: -7, y: 24 },
  wrist: { x: -15, y: -31 },
  handWidth: 1,
  handRotation: -2,
};

export function getPose(time: number, movements: Movements): FigurePose {
  const { work, tracking, distance, rub, rubStroke, palming, eyeClosure, smile, target } =
    movements;
  const getArmPose = (side: number) => {
    const wrist = { ...RUBBING_ARM.wrist, y: RUBBING_ARM.wrist.y + 3.5 * side * rubStroke };
    const rubbing = interpolateArmPose(RESTING_ARM, { ...RUBBING_ARM, wrist }, rub);
    return interpolateArmPose(rubbing, PALMING_ARM, palming);
  };
  return {
    head: {
      yaw: 0.7 * distance,
      pitch: 0.45 * work,
      eyeOpening: (1 - eyeClosure) * (1 - 0.4 * work - 0.3 * tracking * Math.max(0, target.y)),
      gaze: {
        x: tracking * target.x * (1 - distance) + 0.9 * distance,
        y: work + tracking * target.y - 0.3 * distance,
      },
      smile: Math.max(smile, 0.4 - 0.7 * work),
    },
    headTilt: -3 * distance,
    shoulderOffset: { x: 0, y: -4 * work + (0.4 + palming) * sampleSine(time, 7) },
    leftArm: getArmPose(-1),
    rightArm: getArmPose(1),
  };
}
