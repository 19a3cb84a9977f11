import { DEFAULT_SERVER_URL } from '@env';
import { getVersion } from 'react-native-device-info';
import type { AppConfiguration } from '../services';

const DEVELOPMENT_SERVER_URL = 'http://localhost:8000';

function getDefaultServerUrl(): string {
  const serverUrl = DEFAULT_SERVER_URL ?? '';
  if (__DEV__) {
    return serverUrl || DEVELOPMENT_SERVER_URL;
  }
  // Without a default address, the sign-in screen asks for one.
  return serverUrl.startsWith('https://') ? serverUrl : '';
}

export const configuration: AppConfiguration = {
  version: getVersion(),
  defaultServerUrl: getDefaultServerUrl(),
  isHttpAllowed: __DEV__,
};
