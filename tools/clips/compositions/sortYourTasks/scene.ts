import { easeProgress, easePulse, easeRamp, interpolateNumber, sampleSine } from '../../easing';
import { trimInterval } from '../../intervals';
import { type Appearance, createArmPose, drawFigure } from '../../video/figure';
import { interpolateFields, ORIGIN } from '../../video/geometry';
import { COLORS } from '../../video/palette';
import { drawDriftingCloud, drawFarHill, drawSky } from '../../video/scenery';
import { drawCircle, drawGroup, fillPath } from '../../video/svg';
import {
  COLUMNS,
  FOCUS_TRANSFORM,
  getClipboardPosition,
  getFocusProgress,
  getPersonX,
  getSignpostTransform,
  getSignTransform,
} from './layout';
import { drawCard, drawClipboard, drawSignpost, drawSteps } from './objects';
import { type Task, TASKS, INCOMING_TASK, MOVE_SECONDS, type Timeline } from './timeline';

const APPEARANCE: Appearance = {
  skinColor: COLORS.skinLight,
  skinShadeColor: COLORS.skinLightShade,
  shirtColor: COLORS.blue,
  hairstyle: 'bob',
};

function drawPerson(time: number, timeline: Timeline): string {
  const tension = 1 - easeProgress(time, trimInterval(timeline.list, 4, 2));
  const glance = tension * sampleSine(time, 5);
  const arm = createArmPose(11, 4);
  const head = {
    yaw: 0.35 * glance,
    pitch: 0,
    eyeOpening: 1 - easeRamp(time, timeline.list.end - 4, 1),
    gaze: { x: glance, y: -0.6 * tension },
    smile: 1 - 2.2 * tension,
  };
  const pose = {
    head,
    headTilt: 0,
    shoulderOffset: { x: 0, y: -8 * tension },
    leftArm: arm,
    rightArm: arm,
  };
  return drawGroup(
    { x: getPersonX(time, timeline), y: 132, scale: 1.05 },
    drawFigure(pose, APPEARANCE),
  );
}

function drawTask(time: number, timeline: Timeline, task: Task, index: number): string {
  const orbitPhase = (index * 3) / TASKS.length;
  const orbiting = {
    x:
      getPersonX(time, timeline) +
      (86 + 5 * sampleSine(time, 7, index / 3)) * sampleSine(time, 18, orbitPhase),
    y: 96 + 70 * sampleSine(time, 18, orbitPhase + 0.25),
    rotation: 24 * sampleSine(time, 5 + index / 2, index / 5),
    scale: 0.85,
  };
  const clipboard = getClipboardPosition(time, timeline);
  const listed = { x: clipboard.x, y: clipboard.y - 62 + 19 * index, rotation: 0, scale: 0.98 };
  const sortingStart = timeline.getSortingStart(task);
  const isPriority = task.category === 'today' && task.rowIndex === 0;
  const focus = isPriority ? getFocusProgress(time, timeline) : 0;
  const unfolding = isPriority ? easeRamp(time, timeline.steps.start + 1, 6) : 0;

  let transform = interpolateFields(
    orbiting,
    listed,
    easeRamp(time, timeline.getListingStart(index), MOVE_SECONDS),
  );
  transform = interpolateFields(
    transform,
    getSignTransform(time, timeline, task),
    easeRamp(time, sortingStart, MOVE_SECONDS),
  );
  transform = interpolateFields(transform, FOCUS_TRANSFORM, focus);
  transform.y += focus * 1.5 * sampleSine(time, 6) - 46 * easeRamp(unfolding, 0, 0.5);
  return drawGroup(transform, [
    ...drawSteps(unfolding, easeRamp(time, timeline.completionStart, 0.8)),
    ...drawCard({
      ...task,
      baseColor: COLORS.white,
      assignment: easeRamp(time, sortingStart - 1, 1),
    }),
  ]);
}

function drawIncomingTask(time: number, timeline: Timeline): string {
  const { interruption, deferralStart } = timeline;
  const wobble =
    easePulse(time, { start: interruption.start + 2, end: deferralStart - 1 }, 0.8) *
    sampleSine(time, 0.6);
  const hovering = interpolateFields(
    { x: 300, y: -40, rotation: 30, scale: 1.3 },
    { x: 176, y: 48, rotation: -10 + 5 * wobble, scale: 1.3 },
    easeRamp(time, interruption.start, MOVE_SECONDS),
  );
  const assignment = easeRamp(time, deferralStart, MOVE_SECONDS);
  const transform = interpolateFields(
    hovering,
    getSignTransform(time, timeline, INCOMING_TASK),
    assignment,
  );
  return drawGroup(transform, drawCard({ ...INCOMING_TASK, baseColor: COLORS.yellow, assignment }));
}

export function drawScene(time: number, timeline: Timeline): string[] {
  const focus = getFocusProgress(time, timeline);
  const haloX = getPersonX(time, timeline) + 347 * easeRamp(time, timeline.today.start - 1, 3);
  // A card is drawn last while it moves to a signpost, so that it passes over the others.
  const isMoving = (task: Task) =>
    Math.abs(time - timeline.getSortingStart(task) - MOVE_SECONDS / 2) < MOVE_SECONDS;
  const cards = [...TASKS.entries()]
    .sort(([, first], [, second]) => Number(isMoving(first)) - Number(isMoving(second)))
    .map(([index, task]) => drawTask(time, timeline, task, index));
  return [
    drawSky(COLORS.greenSky),
    drawCircle(
      { x: interpolateNumber(haloX, FOCUS_TRANSFORM.x, focus), y: 98 },
      84,
      COLORS.greenHalo,
    ),
    drawGroup({ x: 312, y: 36, scale: easeRamp(time, timeline.completionStart, 2.5) }, [
      drawCircle(ORIGIN, 19, COLORS.yellow),
    ]),
    drawGroup({ opacity: focus }, [drawDriftingCloud(time, { x: 236, y: 46 }, 0.4, 0.8)]),
    drawGroup({ y: 18 }, [drawFarHill(COLORS.greenLight)]),
    ...COLUMNS.map(category =>
      drawGroup(getSignpostTransform(time, timeline, category), drawSignpost(category)),
    ),
    fillPath('M0 192Q100 176 190 183T360 182V203H0Z', COLORS.green),
    drawPerson(time, timeline),
    drawGroup(getClipboardPosition(time, timeline), drawClipboard()),
    ...cards,
    drawIncomingTask(time, timeline),
  ];
}
