import { easePulse, easeRamp, interpolateNumber, sampleSine } from '../../easing';
import { getPolarPoint, interpolateFields, ORIGIN, type Point } from '../../video/geometry';
import { drawCompass, drawPlant } from '../../video/objects';
import { COLORS, interpolateColor } from '../../video/palette';
import { drawSky, drawSpeechBubble, drawWater } from '../../video/scenery';
import { createArcPath, drawCircle, drawGroup, fillPath, strokePath } from '../../video/svg';
import { type Worry, WORRIES, MOVE_SECONDS, type Timeline } from './timeline';

const CENTER: Point = { x: 180, y: 95 };
const INNER_RADIUS = 54;
const OUTER_RADIUS = 88;
const CLOUD_PATH =
  'M-17 12a10 10 0 0 1-1.5-19.9a14.5 14.5 0 0 1 27-3.6a9 9 0 0 1 10.5 6a8.8 8.8 0 0 1-1.5 17.5Z';

function drawCloud(time: number, color: string, rain: number): string[] {
  const drops = [-12, 0, 12].map((x, index) => {
    const fall = (time / 1.6 + index * 0.37) % 1;
    const width = 2.2 * rain * Math.sin(Math.PI * fall);
    return strokePath(`M${x - 3 * fall} ${11 + 10 * fall}l-1 3`, color, width);
  });
  return [...drops, fillPath(CLOUD_PATH, color)];
}

function drawWorry(time: number, timeline: Timeline, worry: Worry, index: number): string {
  const start = timeline.getSortingStart(worry);
  const color = index % 3 === 0 ? COLORS.violetDark : COLORS.violet;
  const floating = {
    x: worry.x + 4 * sampleSine(time, 7, index * 0.3),
    y: worry.y + 2 * sampleSine(time, 5, index * 0.45),
    scale: easeRamp(time, timeline.getAppearanceStart(index), 1.4),
  };
  if (worry.zone === 'concern') {
    const release = easeRamp(time, start, 3);
    const target = getPolarPoint(floating, 8 * easeRamp(time, start, 14), worry.angle);
    return drawGroup(
      { ...target, scale: floating.scale * (1 - 0.2 * release) },
      drawCloud(time, interpolateColor(color, COLORS.white, release), 1 - release),
    );
  }

  const isControlled = worry.zone === 'control';
  const target = getPolarPoint(CENTER, isControlled ? 35 : 70, worry.angle);
  const move = easeRamp(time, start, MOVE_SECONDS);
  const { scale, ...position } = interpolateFields(floating, { ...target, scale: 0.6 }, move);
  const reveal = easeRamp(time, start + MOVE_SECONDS, 1);
  const cloud = drawGroup(
    { ...position, scale: scale * (1 - reveal) },
    drawCloud(time, color, 1 - move),
  );
  const isChosen = isControlled && worry.angle === 0;
  const ending = easeRamp(time, timeline.step.start, 4);
  if (isChosen) {
    const potted = { ...target, scale: 0.26 * reveal };
    const transform = interpolateFields(potted, { x: CENTER.x, y: 138, scale: 0.95 }, ending);
    return cloud + drawPlant(time, transform, easeRamp(time, timeline.step.start + 4, 9));
  }
  const symbol = isControlled
    ? [drawPlant(time + index, { scale: 0.26 }, 0)]
    : [drawGroup({ scale: 0.82 }, drawSpeechBubble(COLORS.tealDark, COLORS.yellow))];
  return (
    cloud +
    drawGroup({ ...target, scale: reveal * (1 - easeRamp(time, timeline.step.start, 1.2)) }, symbol)
  );
}

/** Draws the outline of a circle from `start`, then fills it. */
function drawZone(
  time: number,
  start: number,
  radius: number,
  fillColor: string,
  strokeColor: string,
): string[] {
  const outline = easeRamp(time, start, 2.8);
  return [
    drawGroup({ opacity: easeRamp(time, start + 2, 1.5) }, [drawCircle(CENTER, radius, fillColor)]),
    strokePath(
      createArcPath(CENTER, radius, 0, 360 * outline),
      strokeColor,
      Math.min(3, 60 * outline),
    ),
  ];
}

/** The needle swings less with each sorted zone and rests on the chosen plant. */
function getNeedleAngle(time: number, { control, concern, choice }: Timeline): number {
  const amplitude = 1 - 0.6 * easeRamp(time, control.start, concern.end - control.start);
  const swing = 90 * sampleSine(time, 6.5) + 30 * sampleSine(time, 2.7);
  return interpolateNumber(40 + amplitude * swing, 360, easeRamp(time, choice.start + 0.5, 5));
}

export function drawScene(time: number, timeline: Timeline): string[] {
  const { circles, control, influence, choice, step } = timeline;
  const ending = easeRamp(time, step.start, 4);
  const centered = {
    ...CENTER,
    scale: interpolateNumber(0.85, 0.25, easeRamp(time, circles.start, 2)),
  };
  const compass = interpolateFields(centered, { x: 118, y: 170, scale: 0.3 }, ending);
  const getOutlineColor = (fillColor: string, emphasis: number) =>
    interpolateColor(interpolateColor(COLORS.sand, COLORS.terracotta, emphasis), fillColor, ending);
  const innerColor = interpolateColor(COLORS.white, COLORS.yellow, ending);
  return [
    drawSky(COLORS.sandSky),
    drawCircle(CENTER, OUTER_RADIUS, COLORS.sandHalo),
    drawWater(time, 186, -18, COLORS.mint),
    drawWater(time, 196, 14, COLORS.seaGreen),
    ...drawZone(
      time,
      circles.start + 1,
      OUTER_RADIUS,
      COLORS.sandHalo,
      getOutlineColor(COLORS.sandHalo, easePulse(time, influence, 1)),
    ),
    ...drawZone(
      time,
      circles.start + 4.5,
      INNER_RADIUS,
      innerColor,
      getOutlineColor(innerColor, easePulse(time, control, 1)),
    ),
    drawGroup({ y: 30 * (1 - ending) }, [fillPath('M20 204Q90 180 180 180T340 204Z', COLORS.sand)]),
    drawGroup(
      {
        ...getPolarPoint(CENTER, 35, 0),
        scale: easePulse(time, { start: choice.start + 5, end: step.start + 1 }, 1),
      },
      [drawCircle(ORIGIN, 18 + 0.6 * sampleSine(time, 3), COLORS.yellow)],
    ),
    drawCompass(compass, getNeedleAngle(time, timeline) + 40 * ending),
    ...WORRIES.map((worry, index) => drawWorry(time, timeline, worry, index)),
  ];
}
