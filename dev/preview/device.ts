import type { HapticPattern } from '../../src/platform/haptics';
import type { PushMessage } from '../../src/platform/push';
import { createEmitter } from './createEmitter';

const SWITCHES_STORAGE_KEY = 'preview:switches';

export interface DeviceSwitches {
  isOffline: boolean;
  isCameraAllowed: boolean;
}

const DEFAULT_SWITCHES: DeviceSwitches = { isOffline: false, isCameraAllowed: true };

function createDevice() {
  const switchChanges = createEmitter<DeviceSwitches>();
  const cameraFrames = createEmitter<string[]>();
  const hardwareScans = createEmitter<string>();
  const savedSwitches = localStorage.getItem(SWITCHES_STORAGE_KEY);
  let switches: DeviceSwitches = savedSwitches ? JSON.parse(savedSwitches) : DEFAULT_SWITCHES;

  return {
    getSwitches: () => switches,
    setSwitches(changes: Partial<DeviceSwitches>): void {
      switches = { ...switches, ...changes };
      localStorage.setItem(SWITCHES_STORAGE_KEY, JSON.stringify(switches));
      switchChanges.emit(switches);
    },
    subscribeToSwitches: switchChanges.subscribe,
    /** Uses the camera if it runs, else the hardware scanner. False if the app reads neither. */
    scanBarcode(value: string): boolean {
      if (cameraFrames.hasListeners()) {
        cameraFrames.emit([value]);
        return true;
      }
      hardwareScans.emit(value);
      return hardwareScans.hasListeners();
    },
    cameraFrames,
    hardwareScans,
    pushMessages: createEmitter<PushMessage>(),
    links: createEmitter<string>(),
    hapticPatterns: createEmitter<HapticPattern>(),
    backgroundWakeUps: createEmitter<void>(),
  };
}

declare global {
  interface Window {
    previewDevice: ReturnType<typeof createDevice>;
  }
}

/**
 * Returns the simulated hardware, which the stand-ins read and the panel and the tests operate.
 * It lives on the outer window, so that the app's frame shares it with the panel.
 */
export function getDevice(): Window['previewDevice'] {
  window.parent.previewDevice ??= createDevice();
  return window.parent.previewDevice;
}
