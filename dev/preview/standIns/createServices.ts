import { version } from '../../../package.json';
import type { BackgroundTask } from '../../../src/platform/background';
import type { PushMessageSource, PushService } from '../../../src/platform/push';
import type { Services } from '../../../src/platform/services';
import { getDevice } from '../device';
import { showShareSheet } from '../system/showShareSheet';
import { showSystemSettings } from '../system/showSystemSettings';
import { AuthenticatedImage } from './AuthenticatedImage';
import { createDatabaseProvider } from './database';
import { fileTransfer, pdfRenderer } from './files';
import { HardwareScannerInput } from './HardwareScannerInput';
import { imagePicker } from './imagePicker';
import { network, networkStatus } from './network';
import { ScannerView } from './ScannerView';
import { createStorage, SECURE_STORAGE_PREFIX, STORAGE_PREFIX } from './storage';
import { systemBrowser } from './systemBrowser';

const MILLISECONDS_PER_MINUTE = 60_000;

const device = getDevice();

const backgroundTask: BackgroundTask = {
  async schedule(intervalMinutes, task) {
    setInterval(task, intervalMinutes * MILLISECONDS_PER_MINUTE);
    device.backgroundWakeUps.subscribe(task);
  },
};

/** Delivers the live socket's messages, as on the phone, and those that the panel sends. */
function createPushService(liveMessages: PushMessageSource): PushService {
  return {
    async register() {},
    onMessage(listener) {
      const subscriptions = [
        liveMessages.onMessage(listener),
        device.pushMessages.subscribe(listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

export function createServices(serverUrl: string): Services {
  return {
    configuration: { version, defaultServerUrl: serverUrl, isHttpAllowed: true },
    databases: createDatabaseProvider(),
    storage: createStorage(STORAGE_PREFIX),
    secureStorage: createStorage(SECURE_STORAGE_PREFIX),
    network,
    networkStatus,
    powerStatus: { isCharging: async () => true },
    backgroundTask,
    cameraScanner: {
      requestPermission: async () => (device.getSwitches().isCameraAllowed ? 'granted' : 'denied'),
      openSystemSettings: showSystemSettings,
      ScannerView,
    },
    HardwareScannerInput,
    pdfRenderer,
    shareSheet: { shareFile: showShareSheet },
    fileTransfer,
    imagePicker,
    AuthenticatedImage,
    systemBrowser,
    incomingLinks: {
      getLaunchUrl: async () => new URLSearchParams(window.parent.location.search).get('link'),
      subscribe: device.links.subscribe,
    },
    haptics: { play: device.hapticPatterns.emit },
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    createPushService,
    hideLaunchScreen: async () => document.getElementById('launch-screen')?.remove(),
  };
}
