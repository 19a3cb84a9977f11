import { api } from '../../services/api';
import type { CodeVerification, SignInResult } from '../../services/generated';
import {
  zRequestCodeResponse,
  zSignInResult,
  zSignOutResponse,
  zUser,
} from '../../services/generated/zod.gen';
import type { AppThunk } from '../../store';
import { selectServerUrl } from '../preferences/preferencesSlice';
import { openAccount } from './account';
import { loadSession, removeSession, saveSession } from './savedSession';
import {
  selectSession,
  sessionEnded,
  sessionStarted,
  userRefreshed,
  type Session,
} from './sessionSlice';

function startSession(session: Session): AppThunk<Promise<void>> {
  return async dispatch => {
    const { recordStore } = await dispatch(openAccount(session));
    dispatch(sessionStarted({ session, records: recordStore.getRecords() }));
  };
}

/** Clears the screens' data. What the account saved on the device, unsent work included, stays. */
export function endSession(reason: { isExpired: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    await removeSession(services.secureStorage);
  };
}

/** Ends a session that the server refused. Its token is harmless if it stays in the keychain. */
export function expireSession(): AppThunk {
  return dispatch => {
    void Promise.allSettled([dispatch(endSession({ isExpired: true }))]);
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const session = await loadSession(services.secureStorage);
    if (session) {
      await dispatch(startSession(session));
    }
  };
}

export function requestCode(email: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { getApiClient }) =>
    getApiClient().request({
      path: '/auth/code',
      method: 'POST',
      body: { email },
      schema: zRequestCodeResponse,
    });
}

export function signIn({ token, user }: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const session = { token, user, serverUrl: selectServerUrl(getState()) };
    await saveSession(services.secureStorage, session);
    await dispatch(startSession(session));
  };
}

export function verifyCode(body: CodeVerification): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { getApiClient }) => {
    const result = await getApiClient().request({
      path: '/auth/verify',
      method: 'POST',
      body,
      schema: zSignInResult,
    });
    await dispatch(signIn(result));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { getApiClient }) => {
    // Signing out must work offline, so it does not wait for the server to revoke the token.
    void Promise.allSettled([
      getApiClient().request({ path: '/auth/sign-out', method: 'POST', schema: zSignOutResponse }),
    ]);
    return dispatch(endSession({ isExpired: false }));
  };
}

export function refreshUser(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getApiClient, services }) => {
    const user = await getApiClient().request({ path: '/auth/user', schema: zUser });
    const session = selectSession(getState());
    if (session?.user.id === user.id && JSON.stringify(session.user) !== JSON.stringify(user)) {
      dispatch(userRefreshed(user));
      await saveSession(services.secureStorage, { ...session, user });
    }
  };
}
