import { combineSlices, configureStore, createAction, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { measureFiltersSlice } from './measureFiltersSlice';
import { resultsSlice } from './resultsSlice';
import { toastSlice } from './toastSlice';

const sliceReducer = combineSlices(measureFiltersSlice, resultsSlice, toastSlice);

type RootState = ReturnType<typeof sliceReducer>;

export const resetState = createAction('resetState');

/** Holds UI state only. Records and preferences live in SQLite. */
export function createStore(): Store<RootState> {
  return configureStore<RootState>({
    reducer: (state, action) => sliceReducer(resetState.match(action) ? undefined : state, action),
  });
}

export const useAppSelector = useSelector.withTypes<RootState>();
