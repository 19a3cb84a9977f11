import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import type { CameraPermission } from '../scanner';

/**
 * Android reports "not-determined" again after a first refusal, and its prompt moves the app to the
 * background and back, which starts a recheck. One prompt per launch keeps that from looping.
 */
let prompt: Promise<boolean> | undefined;

export async function requestCameraPermission(): Promise<CameraPermission> {
  if ((await getDefaultCameraDevice('back')) === undefined) {
    return 'unavailable';
  }
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    prompt ??= VisionCamera.requestCameraPermission();
    await prompt;
  }
  return VisionCamera.cameraPermissionStatus === 'authorized' ? 'granted' : 'denied';
}
