import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MeasureFilters } from '../utils/ranking';

const initialState: MeasureFilters = { type: null, favoritesOnly: false, quickWinsOnly: false };

export const measureFiltersSlice = createSlice({
  name: 'measureFilters',
  initialState,
  reducers: {
    changeMeasureFilters: (state, action: PayloadAction<Partial<MeasureFilters>>) => ({
      ...state,
      ...action.payload,
    }),
    clearMeasureFilters: () => initialState,
  },
});

export const { changeMeasureFilters, clearMeasureFilters } = measureFiltersSlice.actions;
