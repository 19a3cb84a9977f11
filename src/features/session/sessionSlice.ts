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
  /** The email of the last session if the server, and not the user, ended it. */
  expiredEmail: string | null;
}

const initialState: SessionState = { current: null, expiredEmail: null };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<{ session: Session; records: Records }>,
    ) => ({
      current: payload.session,
      expiredEmail: null,
    }),
    sessionEnded(state, { payload }: PayloadAction<{ isExpired: boolean }>) {
      // Several requests may each report the same expiry.
      if (state.current) {
        state.expiredEmail = payload.isExpired ? state.current.user.email : null;
        state.current = null;
      }
    },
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
export const selectExpiredEmail = (state: RootState) => state.session.expiredEmail;
export const selectAccountKey = (state: RootState) =>
  state.session.current && getAccountKey(state.session.current);

export function requireUser(state: RootState): User {
  const user = selectUser(state);
  if (user === null) {
    throw new AppError('session_ended', 'No user is signed in');
  }
  return user;
}
