import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual, useSelector} from 'react-redux';
import type {SyncSummary} from '../../services/session';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: null as SyncSummary | null,
  reducers: {setSummary: (_state, action: PayloadAction<SyncSummary>) => action.payload},
});

/** Selects from the sync summary, and renders again only when the result differs shallowly. */
export function useSyncSummary<Result>(select: (summary: SyncSummary) => Result): Result {
  return useSelector(({sync}: {sync: SyncSummary | null}) => {
    if (!sync) {
      throw new Error('The store was created without a preloaded sync summary');
    }
    return select(sync);
  }, shallowEqual);
}
