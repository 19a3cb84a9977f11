import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { CameraPermission } from '../../platform/scanner';

export type CameraProblem = Exclude<CameraPermission, 'granted'> | 'failed';
type CameraStatus = CameraProblem | 'granted' | 'pending';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getIsInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** The camera's permission and torch. It runs only on the focused screen of a foreground app. */
export function useCamera({ isEnabled = true } = {}) {
  const { cameraScanner, haptics } = useServices();
  const isInForeground = useSyncExternalStore(subscribeToAppState, getIsInForeground);
  const isVisible = useIsFocused() && isInForeground && isEnabled;
  const [status, setStatus] = useState<CameraStatus>('pending');
  const [retryCount, setRetryCount] = useState(0);
  const [hasTorch, setHasTorch] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isActive = isVisible && status === 'granted';

  // Runs again on each return to the app, since the user may have changed the system settings.
  useEffect(() => {
    if (isVisible) {
      cameraScanner.requestPermission().then(setStatus, () => setStatus('failed'));
    }
  }, [cameraScanner, isVisible, retryCount]);

  useEffect(() => {
    if (isActive) {
      haptics.play('selection');
    }
  }, [haptics, isActive]);

  return {
    isPermitted: status === 'granted',
    problem: status === 'granted' || status === 'pending' ? undefined : status,
    isActive,
    hasTorch,
    isTorchOn,
    setHasTorch,
    toggleTorch: () => setIsTorchOn(current => !current),
    reportFailure: () => setStatus('failed'),
    retry: () => setRetryCount(count => count + 1),
    openSettings: () => cameraScanner.openSystemSettings(),
  };
}

export type Camera = ReturnType<typeof useCamera>;
