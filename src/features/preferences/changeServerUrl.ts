import { api } from '../../services/api';
import { AppError } from '../../services/AppError';
import type { AppThunk } from '../../store';
import { serverUrlChanged } from './preferencesSlice';

const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Accepts an address as typed: the scheme defaults to HTTPS, and trailing slashes are dropped. */
export function changeServerUrl(text: string): AppThunk {
  return (dispatch, getState) => {
    const [, scheme = 'https', host, path] = SERVER_URL_PATTERN.exec(text.trim()) ?? [];
    if (host === undefined) {
      throw new AppError('invalid_server_url', `serverUrl must be an HTTP URL, got ${text}`);
    }
    const origin = `${scheme}://${host}`.toLowerCase();
    if (origin.startsWith('http:') && !getState().configuration.isHttpAllowed) {
      throw new AppError('insecure_server_url', `serverUrl must use HTTPS, got ${text}`);
    }
    dispatch(serverUrlChanged(`${origin}${path}`));
    dispatch(api.util.resetApiState());
  };
}
