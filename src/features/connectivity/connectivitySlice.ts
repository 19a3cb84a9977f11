import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store';

/** The Date header has whole seconds and arrives late, so a smaller offset is only noise. */
const MINIMUM_CLOCK_OFFSET_MS = 5_000;
const WRONG_CLOCK_OFFSET_MS = 5 * 60_000;

interface ConnectivityState {
  /** Whether the server answered the latest request. Null until there has been one. */
  isReachable: boolean | null;
  /** True while the saved data may lack changes that no live event will announce again. */
  isRefreshDue: boolean;
  isInForeground: boolean;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
}

const initialState: ConnectivityState = {
  isReachable: null,
  isRefreshDue: false,
  isInForeground: true,
  clockOffsetMs: 0,
};

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isReachable = payload;
      state.isRefreshDue ||= !payload;
    },
    refreshEnded(state, { payload }: PayloadAction<{ isComplete: boolean }>) {
      state.isRefreshDue = !payload.isComplete;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isInForeground = payload;
    },
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = Math.abs(payload) < MINIMUM_CLOCK_OFFSET_MS ? 0 : payload;
    },
  },
});

export const connectivityReducer = connectivitySlice.reducer;
export const { reachabilityChanged, refreshEnded, foregroundChanged, clockOffsetMeasured } =
  connectivitySlice.actions;

export const selectIsOnline = (state: RootState) => state.connectivity.isReachable === true;
export const selectIsOffline = (state: RootState) => state.connectivity.isReachable === false;
export const selectIsRefreshDue = (state: RootState) => state.connectivity.isRefreshDue;
export const selectIsInForeground = (state: RootState) => state.connectivity.isInForeground;
export const selectClockOffset = (state: RootState) => state.connectivity.clockOffsetMs;
export const selectIsClockWrong = (state: RootState) =>
  Math.abs(selectClockOffset(state)) > WRONG_CLOCK_OFFSET_MS;
