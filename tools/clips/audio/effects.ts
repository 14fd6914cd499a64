import { easePulse } from '../easing';
import { SAMPLE_RATE, type Track } from './track';

/** Delays in samples. They are prime, so that the echoes of two filters rarely coincide. */
const COMB_DELAYS = [1433, 1601, 1867, 2053, 2251, 2399, 2617, 2897];
const REVERB_DECAY_SECONDS = 2.6;
const REVERB_GAIN = 0.05;

/** Adds parallel damped comb filters, which alternate between the output channels. */
export function applyReverb({ samples }: Track): void {
  const drySamples = samples.slice();
  COMB_DELAYS.forEach((delay, combIndex) => {
    const buffer = new Float32Array(delay);
    const feedback = 0.001 ** (delay / SAMPLE_RATE / REVERB_DECAY_SECONDS);
    let damped = 0;
    for (let index = 0; index < samples.length / 2; index++) {
      const input = ((drySamples[2 * index] ?? 0) + (drySamples[2 * index + 1] ?? 0)) / 2;
      damped += 0.5 * ((buffer[index % delay] ?? 0) - damped);
      buffer[index % delay] = input + damped * feedback;
      const outputIndex = 2 * index + (combIndex % 2);
      samples[outputIndex] = (samples[outputIndex] ?? 0) + damped * REVERB_GAIN;
    }
  });
}

export function applyFades({ samples, durationSeconds }: Track): void {
  const interval = { start: 0, end: durationSeconds };
  samples.forEach((sample, index) => {
    samples[index] = sample * easePulse(index / 2 / SAMPLE_RATE, interval, 2.5, 5);
  });
}
