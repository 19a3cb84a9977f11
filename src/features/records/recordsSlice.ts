import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store';
import { createEmptyRecords, type Records } from '../../sync/records';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';

/** A read-only copy of the signed-in account's record store. It changes only after a write. */
interface RecordsState {
  tables: Records;
  isStorageFull: boolean;
}

const initialState: RecordsState = { tables: createEmptyRecords(), isStorageFull: false };

const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsChanged: (_state, { payload }: PayloadAction<Records>) => ({
      tables: payload,
      isStorageFull: false,
    }),
    recordWriteFailed(state) {
      state.isStorageFull = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        ...initialState,
        tables: payload.records,
      }))
      .addCase(sessionEnded, () => initialState),
});

export const recordsReducer = recordsSlice.reducer;
export const { recordsChanged, recordWriteFailed } = recordsSlice.actions;

export const selectRecords = (state: RootState) => state.records.tables;
export const selectIsStorageFull = (state: RootState) => state.records.isStorageFull;
