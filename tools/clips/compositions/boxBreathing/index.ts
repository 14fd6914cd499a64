import { addPad, addWind, PROGRESSIONS } from '../../audio/ambience';
import { addChime, addGlide, addTick } from '../../audio/signals';
import { NOTES } from '../../audio/synthesis';
import { type Clip, type Composition, getNamedCues } from '../../clip';
import { easePulses, easeRamp } from '../../easing';
import { splitInterval, splitIntoPeriods, trimInterval } from '../../intervals';
import { interpolateFields } from '../../video/geometry';
import { COLORS } from '../../video/palette';
import { drawDriftingCloud, drawSky, drawSpeechBubble, drawWater } from '../../video/scenery';
import { drawCircle, drawGroup, drawRectangle } from '../../video/svg';
import { BOX_CENTER, drawBox } from './box';
import { drawBridge, drawWalker, drawBanks } from './bridge';

export function composeBoxBreathing(clip: Clip): Composition {
  const cues = getNamedCues(clip, [
    'intro',
    'inhale',
    'holdFull',
    'exhale',
    'holdEmpty',
    'repeat',
    'soften',
    'lastRound',
    'sentence',
    'outro',
  ]);
  const breathing = { start: cues.inhale.start, end: cues.lastRound.end };
  const rounds = splitIntoPeriods(breathing, cues.holdEmpty.end - cues.inhale.start);
  const phases = rounds.flatMap(round => splitInterval(round, 4));
  const phaseSeconds = cues.inhale.end - cues.inhale.start;
  const breaths = rounds.map(round => trimInterval(round, 0, phaseSeconds));
  return {
    addAudio(track) {
      addPad(track, PROGRESSIONS.low, 0.02);
      addWind(track, 0.05);
      for (const { start, end } of breaths) {
        addGlide(track, { start, end: start + phaseSeconds }, NOTES.D4, NOTES.A4);
        addGlide(track, { start: end - phaseSeconds, end }, NOTES.A4, NOTES.D4);
        for (let second = 0; second < phaseSeconds; second++) {
          addTick(track, start + phaseSeconds + second, NOTES.A5, 0.025);
          addTick(track, end + second, NOTES.D5, 0.025);
        }
      }
      addChime(track, cues.sentence.start);
      addChime(track, cues.outro.start, [NOTES.D5, NOTES.Fs5, NOTES.A5]);
    },
    drawFrame(time) {
      const fullness =
        easePulses(time, breaths, phaseSeconds) + 1 - easeRamp(time, cues.intro.start + 2, 5);
      const ending = easeRamp(time, cues.sentence.start + 0.5, 6);
      const sunCenter = interpolateFields(BOX_CENTER, { x: 180, y: 128 }, ending);
      const sunSize = fullness + ending;
      const zoom = 1 + 0.55 * ending;
      const walk = { start: cues.sentence.start + 1, end: cues.outro.start + 1 };
      const getBubbleScale = (delay: number) => 0.8 * easeRamp(time, walk.end + delay, 0.7);
      return [
        drawSky(COLORS.peachSky),
        drawGroup({ x: 180 * (1 - zoom), y: 192 * (1 - zoom), scale: zoom }, [
          drawCircle(sunCenter, 76 + 16 * fullness - 14 * ending, COLORS.peachHalo),
          drawCircle(sunCenter, 19 + 23 * sunSize, COLORS.peach),
          drawCircle(sunCenter, 13 + 20 * sunSize, COLORS.yellow),
          drawDriftingCloud(time, { x: 30, y: 44 }, 0.2, 0.85),
          drawDriftingCloud(time, { x: 304, y: 74 }, 0.2, 0.65),
          drawRectangle(0, 170, 360, 33, 0, COLORS.mint),
          ...[-1, 1].map(side => drawWalker(time, walk, side)),
          ...drawBridge(time, rounds),
          ...drawBanks(),
          drawWater(time, 191, 16, COLORS.teal),
          drawGroup(
            { opacity: 1 - easeRamp(time, cues.sentence.start, 1.5) },
            drawBox(time, phases),
          ),
          drawGroup(
            { x: 156, y: 99, scaleX: -1, scale: getBubbleScale(0) },
            drawSpeechBubble(COLORS.white, COLORS.terracotta),
          ),
          drawGroup(
            { x: 204, y: 96, scale: getBubbleScale(2) },
            drawSpeechBubble(COLORS.tealDark, COLORS.yellow),
          ),
        ]),
      ];
    },
  };
}
