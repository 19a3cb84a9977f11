import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { BlobUtilMock } from '../../../dev/testing/createBlobUtilMock';
import { imagePicker } from './imagePicker';

jest.mock('react-native-blob-util', () =>
  require('../../../dev/testing/createBlobUtilMock').createBlobUtilMock(),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: async () => ({ id: 'back' }),
  VisionCamera: { cameraPermissionStatus: 'denied' },
}));

const { files } = jest.requireMock<BlobUtilMock>('react-native-blob-util');
const ASSET = { uri: 'file:///tmp/IMG%201.jpg', type: 'image/jpg', fileSize: 5 };

function pickFromLibrary(response: Awaited<ReturnType<typeof launchImageLibrary>>) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return imagePicker.pickPhotos({ source: 'library', maximumCount: 2 });
}

async function pickPhoto() {
  const result = await pickFromLibrary({ assets: [ASSET] });
  if (result.status !== 'picked' || result.photos[0] === undefined) {
    throw new Error(`Expected a photo, got status ${result.status}`);
  }
  return result.photos[0];
}

beforeEach(() => {
  files.clear();
  files.set('/tmp/IMG 1.jpg', 'bytes');
});

describe('imagePicker', () => {
  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ] as const)('reports %j as %s', async (response, status) => {
    expect(await pickFromLibrary(response)).toEqual({ status });
  });

  it('rejects any other failure', async () => {
    await expect(pickFromLibrary({ errorCode: 'others' })).rejects.toThrow('errorCode others');
  });

  it('does not launch the camera without its permission', async () => {
    const result = await imagePicker.pickPhotos({ source: 'camera', maximumCount: 1 });

    expect(result).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it("copies a photo into the app's own storage", async () => {
    const { uri } = await imagePicker.getPhotoFile(await pickPhoto());

    expect(uri).toMatch('file:///documents/photos/');
    expect(files.get(uri.replace('file://', ''))).toBe('bytes');
  });

  it('corrects the MIME type that iOS gives a JPEG', async () => {
    expect((await pickPhoto()).mimeType).toBe('image/jpeg');
  });

  it('keeps at most maximumCount photos', async () => {
    const result = await pickFromLibrary({ assets: [ASSET, ASSET, ASSET] });

    expect(result).toHaveProperty('photos.length', 2);
  });

  it("deletes the app's copy of a photo", async () => {
    await imagePicker.deletePhoto(await pickPhoto());

    expect([...files.keys()]).toEqual(['/tmp/IMG 1.jpg']);
  });
});
