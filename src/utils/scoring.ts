import type { Responses } from './assessment';
import type { Scale, ScaleKind } from './content';

export const ZONES = ['development', 'neutral', 'buffer'] as const;
export type Zone = (typeof ZONES)[number];

export const MIN_MEAN = 1;
export const MAX_MEAN = 5;
export const LOW_THRESHOLD = 2.5;
export const HIGH_THRESHOLD = 3.5;
export const MIDPOINT = 3;

export interface ScaleScore {
  scale: Scale;
  mean: number;
  zone: Zone;
  priority: number;
}

interface ItemResponse {
  value: number;
  reversed: boolean;
}

function scoreResponse({ value, reversed }: ItemResponse): number {
  if (!Number.isInteger(value) || value < MIN_MEAN || value > MAX_MEAN) {
    throw new RangeError(`response value must be an integer from 1 to 5, received ${value}`);
  }
  return reversed ? MIN_MEAN + MAX_MEAN - value : value;
}

export function calculateScaleMean(responses: ItemResponse[]): number {
  if (responses.length === 0) {
    throw new RangeError('responses must hold at least 1 response, received 0');
  }
  return responses.reduce((sum, response) => sum + scoreResponse(response), 0) / responses.length;
}

export function classifyZone(kind: ScaleKind, mean: number): Zone {
  if (mean <= LOW_THRESHOLD) {
    return kind === 'resource' ? 'development' : 'buffer';
  }
  if (mean >= HIGH_THRESHOLD) {
    return kind === 'resource' ? 'buffer' : 'development';
  }
  return 'neutral';
}

/** Returns a value from -2 to 2. The higher it is, the more the scale needs attention. */
export function calculatePriority(kind: ScaleKind, mean: number): number {
  return kind === 'resource' ? MIDPOINT - mean : mean - MIDPOINT;
}

export function createScaleScore(scale: Scale, mean: number): ScaleScore {
  return {
    scale,
    mean,
    zone: classifyZone(scale.kind, mean),
    priority: calculatePriority(scale.kind, mean),
  };
}

/** Throws if an item of `scales` has no response. */
export function scoreScales(scales: Scale[], responses: Responses): ScaleScore[] {
  return scales.map(scale => {
    const itemResponses = scale.items.map(({ id, reversed }) => {
      const value = responses[id];
      if (value === undefined) {
        throw new Error(`responses must hold every item of "${scale.id}", missing "${id}"`);
      }
      return { value, reversed };
    });
    return createScaleScore(scale, calculateScaleMean(itemResponses));
  });
}

/** Maps a mean to its position on the 1-5 axis, from 0 to 1. */
export function calculateAxisFraction(mean: number): number {
  return (mean - MIN_MEAN) / (MAX_MEAN - MIN_MEAN);
}
