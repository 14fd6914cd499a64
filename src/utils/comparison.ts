import type { Scale } from './content';
import type { ScaleScore } from './scoring';

const MIN_MEANINGFUL_DELTA = 0.5;

export type ChangeMeaning = 'better' | 'harder' | 'similar' | 'unchanged';

export interface ScaleChange {
  scale: Scale;
  earlierMean: number;
  laterMean: number;
  delta: number;
  meaning: ChangeMeaning;
}

function classifyChange(earlier: ScaleScore, later: ScaleScore): ChangeMeaning {
  const priorityDelta = later.priority - earlier.priority;
  if (priorityDelta === 0) {
    return 'unchanged';
  }
  if (Math.abs(priorityDelta) < MIN_MEANINGFUL_DELTA) {
    return 'similar';
  }
  return priorityDelta < 0 ? 'better' : 'harder';
}

/** Returns later minus earlier for each scale that both hold, largest change first. */
export function compareScores(
  earlierScores: ScaleScore[],
  laterScores: ScaleScore[],
): ScaleChange[] {
  return laterScores
    .flatMap(later => {
      const earlier = earlierScores.find(({ scale }) => scale.id === later.scale.id);
      if (!earlier) {
        return [];
      }
      return {
        scale: later.scale,
        earlierMean: earlier.mean,
        laterMean: later.mean,
        delta: later.mean - earlier.mean,
        meaning: classifyChange(earlier, later),
      };
    })
    .sort((left, right) => Math.abs(right.delta) - Math.abs(left.delta));
}

export function countChanges(changes: ScaleChange[], meaning: ChangeMeaning): number {
  return changes.filter(change => change.meaning === meaning).length;
}
