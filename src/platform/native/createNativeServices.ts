import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '../services';
import { backgroundTask } from './backgroundTask';
import { requestCameraPermission } from './cameraPermission';
import { configuration } from './configuration';
import { createLivePushService } from './createLivePushService';
import { createNetworkStatus } from './createNetworkStatus';
import { databases } from './databases';
import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { ImageWithHeaders } from './ImageWithHeaders';
import { incomingLinks } from './incomingLinks';
import { network } from './network';
import { pdfRenderer } from './pdfRenderer';
import { powerStatus } from './powerStatus';
import { ScannerView } from './ScannerView';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { systemBrowser } from './systemBrowser';
import { WedgeInput } from './WedgeInput';

export function createNativeServices(): Services {
  return {
    configuration,
    databases,
    storage: createAsyncStorage('stowline'),
    secureStorage,
    network,
    networkStatus: createNetworkStatus(),
    powerStatus,
    backgroundTask,
    cameraScanner: {
      requestPermission: requestCameraPermission,
      openSystemSettings: () => Linking.openSettings(),
      ScannerView,
    },
    HardwareScannerInput: WedgeInput,
    pdfRenderer,
    shareSheet,
    fileTransfer,
    imagePicker,
    AuthenticatedImage: ImageWithHeaders,
    systemBrowser,
    incomingLinks,
    haptics,
    clipboard: { copyText: text => Clipboard.setString(text) },
    createPushService: createLivePushService,
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  };
}
