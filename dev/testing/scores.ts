import { createScaleScore, type ScaleScore } from '../../src/utils/scoring';
import type { Means } from '../scenarios/seed';
import { content } from './content';

/** Returns a score for every scale. A scale that `means` does not name gets 3. */
export function createScores(means: Means = {}): ScaleScore[] {
  return content.scales.map(scale => createScaleScore(scale, means[scale.id] ?? 3));
}

export function getScaleIds(scores: Pick<ScaleScore, 'scale'>[]): string[] {
  return scores.map(({ scale }) => scale.id);
}
