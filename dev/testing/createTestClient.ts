import { createApiClient, type ApiClientOptions } from '../../src/services/createApiClient';
import { createTestDevice, TEST_SERVER_URL } from './createTestDevice';
import type { TestServer } from './TestServer';

/** The app's transport on a test server, with mocks for its file transfers and its reports. */
export function createTestClient(server: TestServer) {
  const options = {
    network: server,
    fileTransfer: createTestDevice(server).services.fileTransfer,
    serverUrl: TEST_SERVER_URL,
    token: 'session-token',
    isSessionCurrent: jest.fn(() => true),
    onReachabilityChange: jest.fn(),
    onServerTime: jest.fn(),
    onUnauthorized: jest.fn(),
  } satisfies ApiClientOptions;
  return { client: createApiClient(options), ...options };
}
