import { easeRamp, interpolateNumber, sampleSine } from '../../easing';
import { type Appearance, drawFigure } from '../../video/figure';
import { ORIGIN } from '../../video/geometry';
import { drawBalloon } from '../../video/objects';
import { COLORS } from '../../video/palette';
import {
  drawArcArrow,
  drawArrowhead,
  drawDriftingCloud,
  drawFarHill,
  drawNearHill,
  drawSky,
  drawTree,
} from '../../video/scenery';
import { createArcPath, drawCircle, drawGroup, strokePath } from '../../video/svg';
import { getPose } from './pose';
import { type Timeline, getMovements, type Movements } from './timeline';

const APPEARANCE: Appearance = {
  skinColor: COLORS.skinLight,
  skinShadeColor: COLORS.skinLightShade,
  shirtColor: COLORS.terracotta,
  hairstyle: 'bun',
};

/** Draws the direction arrows of the right side; `side` -1 mirrors them. */
function drawGuides(side: number, { shrug, roll, rollAngle, tilt, turn, nod }: Movements): string {
  const color = COLORS.teal;
  const sideTilt = Math.max(0, side * tilt);
  const sideTurn = Math.max(0, side * turn);
  const drawArrow = (x: number, y: number, rotation: number, opacity: number) =>
    drawGroup({ x, y, rotation, opacity }, [
      strokePath('M0 0V17', color, 3),
      drawArrowhead(ORIGIN, 0, color),
    ]);
  return drawGroup({ scaleX: side }, [
    drawArrow(54, 2 - 18 * shrug, 0, shrug),
    drawGroup({ opacity: roll }, [
      drawArcArrow({ x: 60, y: -2 }, 12, rollAngle - 80, rollAngle + 180, color),
    ]),
    drawGroup({ opacity: sideTilt }, [
      drawArcArrow({ x: 0, y: -14 }, 66, 34 + 20 * sideTilt, 44 + 50 * sideTilt, color),
      strokePath(createArcPath({ x: -29, y: -19 }, 15, 90, 185), COLORS.white, 3),
    ]),
    drawArrow(50 + 12 * sideTurn, -32, 90, sideTurn),
    drawArrow(42, -32 + 14 * nod, 180, nod),
  ]);
}

export function drawScene(time: number, timeline: Timeline): string[] {
  const movements = getMovements(time, timeline);
  const ascent = easeRamp(time, 0, timeline.shake.end);
  const { zoomOut, slouch } = movements;
  const figureTransform = {
    x: 180,
    y: interpolateNumber(112, 104, zoomOut) + 6 * slouch,
    scale: interpolateNumber(1.3, 0.88, zoomOut),
  };
  return [
    drawSky(COLORS.greenSky),
    drawCircle({ x: 180, y: 104 }, 92, COLORS.greenHalo),
    drawDriftingCloud(time, { x: 36, y: 48 }, 0.3, 0.9),
    drawDriftingCloud(time, { x: 280, y: 22 }, 0.1, 0.55),
    drawBalloon({
      x: 312,
      y: interpolateNumber(104, 36, ascent),
      scale: 0.38,
      rotation: 2 * sampleSine(time, 9),
    }),
    drawFarHill(COLORS.greenLight),
    drawTree({ x: 34, y: 180 }, 0.62, COLORS.tealDark),
    drawTree({ x: 61, y: 176 }, 0.42, COLORS.teal),
    drawNearHill(COLORS.green),
    drawGroup(figureTransform, [
      ...drawFigure(getPose(time, movements), APPEARANCE),
      drawGuides(-1, movements),
      drawGuides(1, movements),
    ]),
  ];
}
