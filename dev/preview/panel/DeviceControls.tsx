import { type FormEvent, useEffect } from 'react';
import type { PushMessage } from '../../../src/platform/push';
import { getDevice } from '../device';
import { DeviceSwitch } from '../system/DeviceSwitch';

interface DeviceControlsProps {
  pushMessage: PushMessage;
  onAction?(): void;
  onStatus(status: string): void;
}

export function DeviceControls({ pushMessage, onAction, onStatus }: DeviceControlsProps) {
  const device = getDevice();

  useEffect(
    () => device.hapticPatterns.subscribe(pattern => onStatus(`The device vibrated: ${pattern}`)),
    [device, onStatus],
  );

  function sendPush(): void {
    onAction?.();
    onStatus(device.pushMessages.hasListeners() ? 'Sent a push message' : 'Sign in first.');
    device.pushMessages.emit(pushMessage);
  }

  function openLink(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const url = String(new FormData(event.currentTarget).get('url'));
    onAction?.();
    onStatus('Opened the link');
    device.links.emit(url);
  }

  function runBackgroundTask(): void {
    onStatus('Woke the app for its background task');
    device.backgroundWakeUps.emit();
  }

  return (
    <section>
      <h2>Device</h2>
      <DeviceSwitch name="isOffline" label="Airplane mode" />
      <DeviceSwitch name="isCameraAllowed" label="Camera permission" />
      <div className="panel-actions">
        <button onClick={sendPush}>Send push</button>
        <button onClick={runBackgroundTask}>Background sync</button>
        <button onClick={() => location.reload()}>Restart app</button>
      </div>
      <form className="panel-actions" onSubmit={openLink}>
        <input name="url" aria-label="Link" defaultValue={pushMessage.url} required />
        <button>Open link</button>
      </form>
    </section>
  );
}
