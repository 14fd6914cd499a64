import { createScaleScore, type ScaleScore } from '../../src/utils/scoring';
import { DEFAULT_MEAN, type Means } from '../scenarios/seed';
import { content } from './content';

/** Returns a score for every scale. */
export function createScores(means: Means = {}): ScaleScore[] {
  return content.scales.map(scale => createScaleScore(scale, means[scale.id] ?? DEFAULT_MEAN));
}

export function getScaleIds(scores: Pick<ScaleScore, 'scale'>[]): string[] {
  return scores.map(({ scale }) => scale.id);
}
