import { useMemo } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { getAuthorizationHeaders } from '../../services/createApiClient';
import { selectServerUrl } from '../preferences/preferencesSlice';
import { selectToken } from './sessionSlice';

/** Returns the `url` and `headers` with which `AuthenticatedImage` loads a path of the API. */
export function useAuthenticatedSource(path: string) {
  const serverUrl = useAppSelector(selectServerUrl);
  const token = useAppSelector(selectToken);
  return useMemo(
    () => ({ url: serverUrl + path, headers: getAuthorizationHeaders(token) }),
    [serverUrl, path, token],
  );
}
