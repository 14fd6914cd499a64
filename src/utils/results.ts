import type { CompletedAssessment } from './assessment';
import type { ScaleScore } from './scoring';

export interface Results {
  assessment: CompletedAssessment;
  /** In content order. */
  scores: ScaleScore[];
}

export interface HistoryEntry {
  id: string;
  /** Ascends in order of completion, whatever the device clock did in between. */
  sequenceNumber: number;
  completedLocalTime: string;
  developmentCount: number;
  bufferCount: number;
}

export interface TrendPoint {
  completedLocalTime: string;
  mean: number;
}
