import { v4 as createUuid } from 'uuid';
import { AppError } from '../../services/AppError';
import { zSignInResult } from '../../services/generated/zod.gen';
import type { AppThunk } from '../../store';
import { selectServerUrl } from '../preferences/preferencesSlice';
import { signIn } from '../session/sessionThunks';
import { createCodeChallenge, createCodeVerifier } from './pkce';

/** Returns the single-use code in the server's redirect, or throws the error that it carries. */
function parseRedirect(redirectUrl: string, expectedState: string): string {
  const parameters = new URLSearchParams(/\?([^#]*)/.exec(redirectUrl)?.[1] ?? '');
  if (parameters.get('state') !== expectedState) {
    throw new AppError('sign_on_failed', 'The redirect has another state than the request');
  }
  const code = parameters.get('code');
  if (code === null) {
    const error = parameters.get('error') ?? 'sign_on_failed';
    throw new AppError(
      error === 'cancelled' ? 'sign_on_cancelled' : error,
      `The redirect has error=${error}`,
    );
  }
  return code;
}

/** Signs in through the system browser, as RFC 8252 describes. */
export function signOnWithProvider(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, getApiClient }) => {
    const codeVerifier = createCodeVerifier();
    const state = createUuid();
    const query = new URLSearchParams({
      codeChallenge: createCodeChallenge(codeVerifier),
      redirectUrl: services.systemBrowser.signOnRedirectUrl,
      state,
    });
    const redirectUrl = await services.systemBrowser.openSignOn(
      `${selectServerUrl(getState())}/auth/sign-on/start?${query.toString()}`,
    );
    if (redirectUrl === null) {
      throw new AppError('sign_on_cancelled', 'The browser was closed before the redirect');
    }
    const result = await getApiClient().request({
      path: '/auth/sign-on/exchange',
      method: 'POST',
      body: { code: parseRedirect(redirectUrl, state), codeVerifier },
      schema: zSignInResult,
    });
    await dispatch(signIn(result));
  };
}
