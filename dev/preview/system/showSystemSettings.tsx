import { DeviceSwitch } from './DeviceSwitch';
import { showSystemSheet } from './showSystemSheet';

/** The app is in the background meanwhile. AppState reads that from the page's visibility. */
export async function showSystemSettings(): Promise<void> {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));

  await showSystemSheet(
    'System settings',
    <DeviceSwitch name="isCameraAllowed" label="Allow camera" />,
  );

  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}
