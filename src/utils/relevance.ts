import type { ScaleScore, Zone } from './scoring';

const RELEVANT_DEVELOPMENT_COUNT = 3;
const RELEVANT_BUFFER_COUNT = 2;

export function filterByZone(scores: ScaleScore[], zone: Zone): ScaleScore[] {
  return scores.filter(score => score.zone === zone);
}

/** Highest priority first. The sort is stable, so ties keep content order. */
export function sortByPriority(scores: ScaleScore[]): ScaleScore[] {
  return [...scores].sort((left, right) => right.priority - left.priority);
}

export function selectMostRelevant(scores: ScaleScore[]): {
  developmentFields: ScaleScore[];
  bufferZones: ScaleScore[];
} {
  const strongestFirst = filterByZone(scores, 'buffer').sort(
    (left, right) => left.priority - right.priority,
  );
  return {
    developmentFields: sortByPriority(filterByZone(scores, 'development')).slice(
      0,
      RELEVANT_DEVELOPMENT_COUNT,
    ),
    bufferZones: strongestFirst.slice(0, RELEVANT_BUFFER_COUNT),
  };
}

/** Returns the top development field, else the strongest buffer zone, else the top priority. */
export function selectFocus(scores: ScaleScore[]): ScaleScore {
  const { developmentFields, bufferZones } = selectMostRelevant(scores);
  const focus = developmentFields[0] ?? bufferZones[0] ?? sortByPriority(scores)[0];
  if (!focus) {
    throw new RangeError('scores must hold at least 1 score, received 0');
  }
  return focus;
}

/** Names a scale by its result, so that "Disrespect" is never listed as a strength. */
export function getResultLabel({ scale, zone }: ScaleScore): string {
  const labels = {
    development: scale.developmentLabel,
    neutral: scale.name,
    buffer: scale.bufferLabel,
  };
  return labels[zone];
}
