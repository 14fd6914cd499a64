import { SAMPLE_RATE } from './track';

/** MIDI note numbers of the D major pentatonic scale, in which all clips are tuned. */
// prettier-ignore
export const NOTES = {
  B2: 47, D3: 50, E3: 52, Fs3: 54, A3: 57, B3: 59,
  D4: 62, E4: 64, Fs4: 66, A4: 69, B4: 71,
  D5: 74, E5: 76, Fs5: 78, A5: 81, B5: 83,
};

export function getFrequency(note: number): number {
  return 440 * 2 ** ((note - 69) / 12);
}

/** Park-Miller generator of values from 0 to 1. `Math.random` would make renders differ. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Returns a source of band-limited noise whose upper cutoff can change with each sample. */
export function createNoise(seed: number): (cutoffHz: number) => number {
  const getRandom = createRandom(seed);
  const radiansPerHz = (2 * Math.PI) / SAMPLE_RATE;
  let firstStage = 0;
  let secondStage = 0;
  let lowBand = 0;
  return cutoffHz => {
    const coefficient = 1 - Math.exp(-cutoffHz * radiansPerHz);
    firstStage += coefficient * (2 * getRandom() - 1 - firstStage);
    secondStage += coefficient * (firstStage - secondStage);
    lowBand += 120 * radiansPerHz * (secondStage - lowBand);
    return secondStage - lowBand;
  };
}
