import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ScaleKind } from '../utils/content';
import type { HistoryEntry } from '../utils/results';

type EntryPair = [earlier: HistoryEntry, later: HistoryEntry];

interface ResultsState {
  scaleKind: ScaleKind;
  comparedKind: ScaleKind;
  /** Null follows the latest assessment. */
  selectedAssessmentId: string | null;
  /** Null follows the latest two assessments. */
  comparedPair: EntryPair | null;
}

const initialState: ResultsState = {
  scaleKind: 'resource',
  comparedKind: 'resource',
  selectedAssessmentId: null,
  comparedPair: null,
};

export const resultsSlice = createSlice({
  name: 'results',
  initialState,
  reducers: {
    setScaleKind(state, action: PayloadAction<ScaleKind>) {
      state.scaleKind = action.payload;
    },
    setComparedKind(state, action: PayloadAction<ScaleKind>) {
      state.comparedKind = action.payload;
    },
    selectAssessment(state, action: PayloadAction<string>) {
      state.selectedAssessmentId = action.payload;
    },
    /** Takes the two entries in any order. */
    selectComparedPair(state, action: PayloadAction<[HistoryEntry, HistoryEntry]>) {
      const [first, second] = action.payload;
      state.comparedPair =
        first.sequenceNumber < second.sequenceNumber ? [first, second] : [second, first];
    },
    deselectAssessment(state, action: PayloadAction<string>) {
      if (state.selectedAssessmentId === action.payload) {
        state.selectedAssessmentId = null;
      }
      if (state.comparedPair?.some(entry => entry.id === action.payload)) {
        state.comparedPair = null;
      }
    },
    selectLatestAssessments(state) {
      state.selectedAssessmentId = null;
      state.comparedPair = null;
    },
  },
});

export const {
  setScaleKind,
  setComparedKind,
  selectAssessment,
  selectComparedPair,
  deselectAssessment,
  selectLatestAssessments,
} = resultsSlice.actions;
