import { easeProgress, easePulse, easeRamp, interpolateNumber, sampleSine } from '../../easing';
import { type Interval, trimInterval } from '../../intervals';
import { COLORS } from '../../video/palette';
import { drawTree } from '../../video/scenery';
import { drawCircle, drawClippedGroup, drawGroup, fillPath, strokePath } from '../../video/svg';

const BRIDGE_SPAN_WIDTH = 28;
/** The left edges of the bridge spans in the order of their appearance, one per round. */
const BRIDGE_SPAN_OFFSETS = [96, 236, 124, 208, 152, 180];

/** The height of the walking surface at `x`: the bridge deck, and the banks beyond it. */
function getGroundY(x: number): number {
  const distance = Math.abs(x - 180) / 84;
  return distance < 1 ? 150 + 17 * distance ** 2 : 167 - 9 * easeRamp(distance, 1, 1);
}

export function drawBridge(time: number, rounds: Interval[]): string[] {
  const deckPath = 'M96 203V167Q180 133 264 167V203H228V196a48 34 0 0 0-96 0V203Z';
  const bridge = [
    fillPath(deckPath, COLORS.white),
    strokePath('M96 156Q180 122 264 156', COLORS.terracotta, 3),
    ...[...BRIDGE_SPAN_OFFSETS, 264].map(x =>
      strokePath(`M${x} ${getGroundY(x) - 11}v11`, COLORS.terracotta, 3),
    ),
  ];
  const revealedSpans = rounds.map((round, index) => {
    const width = (BRIDGE_SPAN_WIDTH + 4) * easeProgress(time, trimInterval(round, 8, 4));
    const offset = (BRIDGE_SPAN_OFFSETS[index] ?? 0) - 2;
    const x = index % 2 === 0 ? offset : offset + BRIDGE_SPAN_WIDTH + 4 - width;
    return `M${x} 120h${width}V203H${x}Z`;
  });
  return [
    fillPath(deckPath, `${COLORS.white}44`),
    drawClippedGroup('bridge', revealedSpans.join(''), bridge),
  ];
}

/** Draws the person who walks from the bank on `side` (-1 or 1) to the middle of the bridge. */
export function drawWalker(time: number, walk: Interval, side: number): string {
  const progress = easeProgress(time, walk);
  const x = 180 + side * interpolateNumber(112, 13, progress);
  const stride = 3.5 * easePulse(time, walk, 1) * sampleSine(progress, 1 / 7);
  const isLeft = side < 0;
  return drawGroup({ x, y: getGroundY(x), scaleX: -side }, [
    strokePath(`M-2-11L${-2 + stride}-1M2-11L${2 - stride}-1`, COLORS.ink, 3.2),
    fillPath('M-6-9V-19a6 6 0 0 1 12 0V-9Z', isLeft ? COLORS.teal : COLORS.violetDark),
    drawCircle({ x: -0.8, y: -32 }, 5.8, COLORS.ink),
    drawCircle({ x: 0.9, y: -30.4 }, 4.6, isLeft ? COLORS.skinLightShade : COLORS.skinDark),
    strokePath('M.4-31h.01M3.6-31h.01', COLORS.ink, 1.2),
    strokePath('M.9-28.6q1.1 1 2.2 0', COLORS.ink, 0.6),
    strokePath(`M-1-20L${-1 - stride}-12.5`, `${COLORS.ink}55`, 3),
  ]);
}

export function drawBanks(): string[] {
  const bank = [
    drawTree({ x: -160, y: 162 }, 0.52, COLORS.teal),
    drawTree({ x: -139, y: 164 }, 0.34, COLORS.green),
    fillPath('M-180 157Q-120 156-84 167Q-62 176-50 203H-180Z', COLORS.tealDark),
  ];
  return [-1, 1].map(scaleX => drawGroup({ x: 180, scaleX }, bank));
}
