import type { BackgroundTask, PowerStatus } from './background';
import type { SystemBrowser } from './browser';
import type { Clipboard } from './clipboard';
import type { DatabaseProvider } from './database';
import type { FileTransfer, PdfRenderer, ShareSheet } from './files';
import type { Haptics } from './haptics';
import type { AuthenticatedImage, ImagePicker } from './images';
import type { IncomingLinks } from './links';
import type { Network, NetworkStatus } from './network';
import type { PushMessageSource, PushService } from './push';
import type { CameraScanner, HardwareScannerInput } from './scanner';
import type { KeyValueStorage, SecureStorage } from './storage';

export interface AppConfiguration {
  version: string;
  /** Empty if the build has no default address. */
  defaultServerUrl: string;
  /** False in release builds, which accept HTTPS server addresses only. */
  isHttpAllowed: boolean;
}

/** Every device capability that the app uses. The entry point passes them to `<App>`. */
export interface Services {
  configuration: AppConfiguration;
  databases: DatabaseProvider;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: Network;
  networkStatus: NetworkStatus;
  powerStatus: PowerStatus;
  backgroundTask: BackgroundTask;
  cameraScanner: CameraScanner;
  HardwareScannerInput: HardwareScannerInput;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  fileTransfer: FileTransfer;
  imagePicker: ImagePicker;
  AuthenticatedImage: AuthenticatedImage;
  systemBrowser: SystemBrowser;
  incomingLinks: IncomingLinks;
  haptics: Haptics;
  clipboard: Clipboard;
  createPushService(liveMessages: PushMessageSource): PushService;
  hideLaunchScreen(): Promise<void>;
}
