import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { AppError } from '../../services/AppError';
import type { SignInResult, User } from '../../services/generated';
import type { RootState } from '../../store';
import type { Records } from '../../sync/records';

export interface Session extends SignInResult {
  serverUrl: string;
}

interface SessionState {
  current: Session | null;
  /** True if the server, and not the user, ended the last session. */
  isExpired: boolean;
}

const initialState: SessionState = { current: null, isExpired: false };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<{ session: Session; records: Records }>,
    ) => ({
      current: payload.session,
      isExpired: false,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<{ isExpired: boolean }>) => ({
      current: null,
      isExpired: payload.isExpired,
    }),
    userRefreshed(state, { payload }: PayloadAction<User>) {
      if (state.current) {
        state.current.user = payload;
      }
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, sessionEnded, userRefreshed } = sessionSlice.actions;

/** Everything that the device saves for a user is filed under this key. */
export function getAccountKey({ serverUrl, user }: Session): string {
  return `${encodeURIComponent(serverUrl)}/${user.id}`;
}

export const selectSession = (state: RootState) => state.session.current;
export const selectUser = (state: RootState) => state.session.current?.user ?? null;
export const selectToken = (state: RootState) => state.session.current?.token ?? null;
export const selectIsSessionExpired = (state: RootState) => state.session.isExpired;
export const selectAccountKey = (state: RootState) =>
  state.session.current && getAccountKey(state.session.current);

export function requireUser(state: RootState): User {
  const user = selectUser(state);
  if (user === null) {
    throw new AppError('session_ended', 'No user is signed in');
  }
  return user;
}
