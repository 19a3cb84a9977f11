import type { PermissionStatus } from 'react-native-vision-camera';

const mockGetCamera = jest.fn();
const mockVisionCamera = {
  cameraPermissionStatus: 'not-determined' as PermissionStatus,
  requestCameraPermission: jest.fn(),
};
jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: mockGetCamera,
  VisionCamera: mockVisionCamera,
}));

/** Loads the module anew, as a launch of the app does. */
function launchApp(status: PermissionStatus, statusAfterPrompt = status) {
  jest.resetModules();
  mockGetCamera.mockResolvedValue({ id: 'back' });
  mockVisionCamera.cameraPermissionStatus = status;
  mockVisionCamera.requestCameraPermission.mockReset().mockImplementation(async () => {
    mockVisionCamera.cameraPermissionStatus = statusAfterPrompt;
  });
  return jest.requireActual<typeof import('./cameraPermission')>('./cameraPermission');
}

describe('requestCameraPermission', () => {
  it('is granted when the user accepts the prompt', async () => {
    const { requestCameraPermission } = launchApp('not-determined', 'authorized');

    expect(await requestCameraPermission()).toBe('granted');
  });

  it.each(['denied', 'restricted'] as const)('is denied when the status is %s', async status => {
    const { requestCameraPermission } = launchApp(status);

    expect(await requestCameraPermission()).toBe('denied');
  });

  it('prompts once when Android stays not-determined after a refusal', async () => {
    const { requestCameraPermission } = launchApp('not-determined');

    await requestCameraPermission();
    await requestCameraPermission();

    expect(mockVisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
  });

  it('is granted after the user allows the camera in the system settings', async () => {
    const { requestCameraPermission } = launchApp('not-determined', 'denied');
    await requestCameraPermission();

    mockVisionCamera.cameraPermissionStatus = 'authorized';

    expect(await requestCameraPermission()).toBe('granted');
  });

  it('is unavailable on a device with no back camera', async () => {
    const { requestCameraPermission } = launchApp('authorized');
    mockGetCamera.mockResolvedValue(undefined);

    expect(await requestCameraPermission()).toBe('unavailable');
  });
});
