import { easePulse, easeRamp, getProgress, interpolateNumber, sampleSine } from '../../easing';
import { trimInterval } from '../../intervals';
import { type Appearance, drawFigure } from '../../video/figure';
import { interpolateFields, ORIGIN, type Point } from '../../video/geometry';
import { drawKite } from '../../video/objects';
import { COLORS, interpolateColor } from '../../video/palette';
import {
  drawDriftingCloud,
  drawFarHill,
  drawNearHill,
  drawSky,
  drawStars,
  drawTree,
} from '../../video/scenery';
import {
  createArcPath,
  createPolylinePath,
  drawCircle,
  drawGroup,
  drawRectangle,
  strokePath,
} from '../../video/svg';
import { getPose } from './pose';
import { type Timeline, getMovements, type Movements } from './timeline';

const APPEARANCE: Appearance = {
  skinColor: COLORS.skinDark,
  skinShadeColor: COLORS.skinDarkShade,
  shirtColor: COLORS.yellow,
  hairstyle: 'curls',
};

const FIGURE_TRANSFORMS = {
  wide: { x: 180, y: 106, scale: 1.15 },
  closeUp: { x: 180, y: 163, scale: 1.85 },
  distance: { x: 100, y: 134, scale: 1.35 },
  palming: { x: 180, y: 124, scale: 1.45 },
};
const EYE_CENTER: Point = { x: 180, y: 100 };
const KITE_ORBIT: Point = { x: 132, y: 76 };
const DISTANT_KITE: Point = { x: 282, y: 62 };

function drawLandscape(time: number, { palming, distance }: Movements): string[] {
  const getColor = (day: string, night: string) => interpolateColor(day, night, palming);
  return [
    drawSky(getColor(COLORS.blueSky, COLORS.violetDark)),
    drawCircle({ x: 180 - 80 * distance, y: 104 }, 88, getColor(COLORS.blueHalo, COLORS.violet)),
    drawGroup({ opacity: 1 - palming }, [
      drawDriftingCloud(time, { x: 32, y: 26 }, 0.1, 0.8),
      drawDriftingCloud(time, { x: 290, y: 24 }, 0.3, 0.6),
    ]),
    drawGroup({ opacity: palming }, drawStars(time)),
    drawFarHill(getColor(COLORS.greenLight, COLORS.teal)),
    drawTree({ x: 312, y: 152 }, 0.22, COLORS.tealDark),
    drawTree({ x: 324, y: 154 }, 0.3, COLORS.tealDark),
    drawNearHill(getColor(COLORS.green, COLORS.tealDark)),
  ];
}

/** Draws a desk in figure coordinates. `lidOpening` is 0 for a closed laptop and 1 for an open one. */
function drawDesk(lidOpening: number): string[] {
  const lidHeight = 3 + 42 * lidOpening;
  return [
    drawRectangle(-36, 67 - lidHeight, 72, lidHeight, 4, COLORS.white),
    drawGroup({ y: 67 - lidHeight / 2, scale: lidOpening }, [
      drawCircle(ORIGIN, 5, COLORS.blueLight),
    ]),
    drawRectangle(-41, 66, 82, 4, 2, COLORS.ink),
    drawRectangle(-180, 70, 360, 40, 0, COLORS.sand),
  ];
}

/** Draws the line of sight and a ring that fills with `progress`. */
function drawDistanceGuide(progress: number): string[] {
  return [
    strokePath(
      createPolylinePath([
        { x: 152, y: 87 },
        { x: 246, y: 68 },
      ]),
      COLORS.blue,
      2.6,
      '0.1 8',
    ),
    drawCircle(DISTANT_KITE, 27, COLORS.blueHalo),
    strokePath(createArcPath(DISTANT_KITE, 27, 0, 360 * progress), COLORS.blue, 3.5),
  ];
}

export function drawScene(time: number, timeline: Timeline): string[] {
  const movements = getMovements(time, timeline);
  const { work, closeUp, distance, palming, kite, kiteDistance, target } = movements;
  const deskOffset = 40 * easeRamp(time, timeline.blink.start - 3, 3.5);
  let figureTransform = interpolateFields(
    FIGURE_TRANSFORMS.wide,
    FIGURE_TRANSFORMS.closeUp,
    closeUp,
  );
  figureTransform = interpolateFields(figureTransform, FIGURE_TRANSFORMS.distance, distance);
  figureTransform = interpolateFields(figureTransform, FIGURE_TRANSFORMS.palming, palming);
  const orbitPoint = {
    x: EYE_CENTER.x + KITE_ORBIT.x * target.x,
    y: EYE_CENTER.y + KITE_ORBIT.y * target.y,
  };
  const kitePoint = interpolateFields(
    orbitPoint,
    { x: DISTANT_KITE.x + 4, y: DISTANT_KITE.y - 6 },
    kiteDistance,
  );
  const guideInterval = trimInterval(timeline.distance, 3);
  return [
    ...drawLandscape(time, movements),
    drawGroup(
      { opacity: easePulse(time, trimInterval(guideInterval, -1, -0.5), 1) },
      drawDistanceGuide(getProgress(time, guideInterval)),
    ),
    drawGroup(figureTransform, [
      ...drawFigure(getPose(time, movements), APPEARANCE),
      drawGroup({ y: deskOffset }, drawDesk(work)),
    ]),
    drawKite(time, {
      ...kitePoint,
      scale: kite * interpolateNumber(0.42, 0.22, kiteDistance),
      rotation: 7 * sampleSine(time, 4.3),
    }),
  ];
}
