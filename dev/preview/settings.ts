import type { PushMessage } from '../../src/platform/push';

export const SETTINGS_PATH = '/preview-settings.json';
export const INBOX_PATH = '/inbox';
export const SIGN_ON_PATH = '/sign-on.html';

export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

export interface SampleBarcode {
  label: string;
  description: string;
  value: string;
}

/** What the panel offers from the seeded database. dev/seed/samples.py writes it. */
export interface Samples {
  logins: TestLogin[];
  barcodes: SampleBarcode[];
  pushMessage: PushMessage;
}

/** Served at run time, so that one build of the preview works with any server. */
export interface PreviewSettings {
  serverUrl: string;
  /** Without samples, the preview shows the app alone. */
  samples?: Samples;
}
