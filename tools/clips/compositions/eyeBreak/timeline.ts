import { type Clip, getNamedCues } from '../../clip';
import { easeProgress, easePulse, easePulses, easeRamp, sampleSine } from '../../easing';
import { splitInterval, trimInterval } from '../../intervals';
import { getPolarPoint, ORIGIN, type Point } from '../../video/geometry';

export function createTimeline(clip: Clip) {
  const cues = getNamedCues(clip, [
    'intro',
    'blink',
    'sideways',
    'circles',
    'distance',
    'rub',
    'palming',
    'outro',
  ]);
  return {
    ...cues,
    blinks: splitInterval(trimInterval(cues.blink, 1.5), 5).map(blink =>
      trimInterval(blink, 0, 1.1),
    ),
    orbits: splitInterval(trimInterval(cues.circles, 1), 2),
  };
}

export type Timeline = ReturnType<typeof createTimeline>;

/** The point that the eyes follow, from -1 to 1 on each axis. It starts and ends on the right. */
function getGazeTarget(time: number, { sideways, orbits }: Timeline): Point {
  const sweeps = splitInterval(trimInterval(sideways, 1), 2).map(sweep =>
    trimInterval(sweep, 0, 0.8),
  );
  const sweep = easePulses(time, sweeps, 3.2);
  const revolution = orbits.reduce(
    (sum, orbit, index) => sum + (-1) ** index * easeProgress(time, orbit),
    0,
  );
  const { x, y } = getPolarPoint(ORIGIN, 1, 90 - 360 * revolution);
  return { x: x - 2 * sweep, y };
}

export function getMovements(time: number, timeline: Timeline) {
  const { intro, blink, sideways, circles, distance, rub, palming, outro } = timeline;
  return {
    work: 1 - easeRamp(time, intro.start + 2.5, 2.5),
    closeUp: easePulse(time, { start: blink.start - 3, end: distance.start + 3 }, 3.5, 3),
    tracking: easePulse(time, { start: sideways.start - 1, end: circles.end + 2 }, 1.5, 2),
    distance: easePulse(time, trimInterval(distance, 0, -1.5), 3, 2),
    rub: easePulse(time, { start: rub.start + 0.5, end: outro.start + 4.5 }, 1.8),
    rubStroke: easePulse(time, trimInterval(rub, 2), 0.6) * sampleSine(time, 0.7),
    palming: easePulse(time, { start: palming.start + 0.3, end: outro.start + 3 }, 2.4),
    eyeClosure:
      easePulses(time, timeline.blinks, 0.6) +
      easePulse(time, { start: palming.start - 1, end: outro.start + 6 }, 1, 2),
    smile: easeRamp(time, outro.start + 3, 3),
    kite: easePulse(time, { start: sideways.start - 2, end: rub.start + 1 }, 2, 1.5),
    kiteDistance: easeRamp(time, distance.start, 3),
    target: getGazeTarget(time, timeline),
  };
}

export type Movements = ReturnType<typeof getMovements>;
