import { createElement } from 'react';
import type { FileTransfer, PdfRenderer, ShareSheet } from '../../src/platform/files';
import type { AuthenticatedImageProps, ImagePicker } from '../../src/platform/images';
import type { NetworkState } from '../../src/platform/network';
import type { Services } from '../../src/platform/services';
import { createMemoryDatabases } from './createMemoryDatabases';
import { createMemoryStorage } from './createMemoryStorage';
import { createTestScanner } from './createTestScanner';
import type { TestServer } from './TestServer';

export const TEST_SERVER_URL = 'https://stowline.example.com';

/** A `jest.fn` with the signature of a method of the interface. */
function mockMethod<Method extends (...parameters: never[]) => unknown>(implementation: Method) {
  return jest.fn(implementation) as unknown as jest.MockedFunction<Method>;
}

function AuthenticatedImage({ url, headers, ...props }: AuthenticatedImageProps) {
  return createElement('Image', { ...props, accessible: true, source: { uri: url, headers } });
}

function createFileServices(server: TestServer) {
  return {
    pdfRenderer: {
      render: mockMethod<PdfRenderer['render']>(async ({ fileName }) => ({
        uri: `file:///cache/${fileName}`,
        name: fileName,
        mimeType: 'application/pdf',
      })),
    },
    shareSheet: { shareFile: mockMethod<ShareSheet['shareFile']>(async () => {}) },
    fileTransfer: {
      download: mockMethod<FileTransfer['download']>(async request => {
        const { url, headers, signal, fileName, mimeType } = request;
        const response = await server.fetch(url, { headers, signal });
        return response.ok
          ? { file: { uri: `file:///cache/${fileName}`, name: fileName, mimeType } }
          : { errorResponse: { status: response.status, body: await response.text() } };
      }),
      upload: mockMethod<FileTransfer['upload']>(async ({ url, headers, signal }) => {
        const response = await server.fetch(url, { method: 'POST', headers, signal });
        return { status: response.status, body: await response.text() };
      }),
    },
    imagePicker: {
      pickPhotos: mockMethod<ImagePicker['pickPhotos']>(async () => ({ status: 'cancelled' })),
      getPhotoFile: mockMethod<ImagePicker['getPhotoFile']>(async ({ id, mimeType }) => ({
        uri: `file:///photos/${id}`,
        name: id,
        mimeType,
      })),
      deletePhoto: mockMethod<ImagePicker['deletePhoto']>(async () => {}),
    },
  };
}

/**
 * The `Services` of a phone that is connected to `server`, and the controls of its hardware.
 * Storage outlives the app, so starting the app again on the same device is a restart.
 */
export function createTestDevice(server: TestServer) {
  const { camera, wedge, ...scannerServices } = createTestScanner();
  const networkListeners = new Set<(state: NetworkState) => void>();
  const linkListeners = new Set<(url: string) => void>();
  let networkState: NetworkState = { isConnected: true, isWifi: true };

  const services = {
    ...scannerServices,
    ...createFileServices(server),
    configuration: { version: '1.0.0', defaultServerUrl: TEST_SERVER_URL, isHttpAllowed: false },
    databases: createMemoryDatabases(),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: server,
    networkStatus: {
      getState: async () => networkState,
      subscribe(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    powerStatus: {
      isCharging: mockMethod<Services['powerStatus']['isCharging']>(async () => false),
    },
    backgroundTask: {
      schedule: mockMethod<Services['backgroundTask']['schedule']>(async () => {}),
    },
    AuthenticatedImage,
    systemBrowser: {
      signOnRedirectUrl: 'stowline://sign-on',
      openSignOn: mockMethod<Services['systemBrowser']['openSignOn']>(async () => null),
      openUrl: mockMethod<Services['systemBrowser']['openUrl']>(async () => {}),
    },
    incomingLinks: {
      getLaunchUrl: mockMethod<Services['incomingLinks']['getLaunchUrl']>(async () => null),
      subscribe(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
    },
    haptics: { play: jest.fn() },
    clipboard: { copyText: jest.fn() },
    createPushService: liveMessages => ({
      register: async () => {},
      onMessage: listener => liveMessages.onMessage(listener),
    }),
    hideLaunchScreen: jest.fn(async () => {}),
  } satisfies Services;

  function setNetworkState(state: NetworkState) {
    networkState = state;
    server.setReachable(state.isConnected);
    networkListeners.forEach(listener => listener(state));
  }

  const setOnline = (isOnline: boolean) =>
    setNetworkState({ isConnected: isOnline, isWifi: isOnline });

  const openLink = (url: string) => linkListeners.forEach(listener => listener(url));

  return { services, camera, wedge, setNetworkState, setOnline, openLink };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
