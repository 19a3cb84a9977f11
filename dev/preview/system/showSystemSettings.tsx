import { DeviceSwitch } from './DeviceSwitch';
import { showSystemSheet } from './showSystemSheet';

export async function showSystemSettings(): Promise<void> {
  await showSystemSheet(
    'System settings',
    <DeviceSwitch name="isCameraAllowed" label="Allow camera" />,
  );
  // Leaving the settings brings the app to the foreground. AppState listens for this event.
  document.dispatchEvent(new Event('visibilitychange'));
}
