import { type Clip, getNamedCues } from '../../clip';
import { easeProgress, easePulse, easePulses, easeRamp } from '../../easing';
import { splitInterval, trimInterval } from '../../intervals';

export function createTimeline(clip: Clip) {
  const cues = getNamedCues(clip, [
    'intro',
    'shrug',
    'roll',
    'tiltLeft',
    'tiltRight',
    'turn',
    'nod',
    'reach',
    'shake',
  ]);
  return {
    ...cues,
    shrugs: splitInterval(trimInterval(cues.shrug, 1.5), 3).map(shrug =>
      trimInterval(shrug, 0, 1.5),
    ),
    rolls: splitInterval(trimInterval(cues.roll, 1, 0.5), 4),
    turns: splitInterval(trimInterval(cues.turn, 1), 2),
  };
}

export type Timeline = ReturnType<typeof createTimeline>;

/** The progress of each movement at `time`. `tilt` and `turn` are negative to the left. */
export function getMovements(time: number, timeline: Timeline) {
  const easeHold = (cue: Timeline['nod']) => easePulse(time, trimInterval(cue, 1, 0.3), 3, 2.5);
  return {
    slouch: 1 - easeRamp(time, timeline.intro.start + 2, 3.5),
    shrug: easePulses(time, timeline.shrugs, 2, 0.9),
    roll: easePulse(time, trimInterval(timeline.roll, 0.5), 1.2),
    rollAngle: 360 * timeline.rolls.reduce((sum, roll) => sum + easeProgress(time, roll), 0),
    tilt: easeHold(timeline.tiltRight) - easeHold(timeline.tiltLeft),
    turn:
      easePulses(time, timeline.turns.slice(1), 2.2) -
      easePulses(time, timeline.turns.slice(0, 1), 2.2),
    nod: easeHold(timeline.nod),
    reach: easePulse(time, trimInterval(timeline.reach, 1), 4, 4.5),
    shake: easePulse(time, trimInterval(timeline.shake, 0.5, 2.5), 0.8),
    zoomOut: easeRamp(time, timeline.reach.start - 0.5, 3),
    smile: easeRamp(time, timeline.shake.start, 3),
  };
}

export type Movements = ReturnType<typeof getMovements>;
