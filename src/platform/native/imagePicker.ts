import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';
import type { ImagePicker, Photo, PickPhotosResult } from '../images';
import { requestCameraPermission } from './cameraPermission';
import { deleteFile, ensureDirectory, toFilePath, toFileUri } from './localFiles';

// iOS can label HEIC bytes as JPEG; the compatible mode and a quality below 1 make it convert them.
// 2560 pixels keep a label legible and a JPEG far below the 10 MB upload limit.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.8,
  maxWidth: 2560,
  maxHeight: 2560,
};

function getPhotoDirectory(): string {
  return `${ReactNativeBlobUtil.fs.dirs.DocumentDir}/photos`;
}

function getPhotoFileName({ id, mimeType }: Photo): string {
  return `${id}.${mimeType === 'image/png' ? 'png' : 'jpg'}`;
}

function getPhotoPath(photo: Photo): string {
  return `${getPhotoDirectory()}/${getPhotoFileName(photo)}`;
}

/** The picker's file is temporary, and a photo may wait days for a connection. */
async function savePhoto({ uri, type, fileSize }: Asset): Promise<Photo> {
  if (uri === undefined || type === undefined || fileSize === undefined) {
    throw new Error(`The picked asset is incomplete: uri=${uri} type=${type} fileSize=${fileSize}`);
  }
  const photo = {
    id: createUuid(),
    mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
    byteCount: fileSize,
  };
  await ReactNativeBlobUtil.fs.cp(toFilePath(uri), getPhotoPath(photo));
  return photo;
}

async function readResponse(
  { didCancel, errorCode, errorMessage, assets = [] }: ImagePickerResponse,
  maximumCount: number,
): Promise<PickPhotosResult> {
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  if (errorCode !== undefined) {
    throw new Error(`The image picker failed with errorCode ${errorCode}: ${errorMessage}`);
  }
  if (didCancel || assets.length === 0) {
    return { status: 'cancelled' };
  }
  await ensureDirectory(getPhotoDirectory());
  // Pickers before Android 13 ignore selectionLimit.
  const photos = await Promise.all(assets.slice(0, maximumCount).map(savePhoto));
  return { status: 'picked', photos };
}

export const imagePicker: ImagePicker = {
  async pickPhotos({ source, maximumCount }) {
    if (source === 'library') {
      const options = { ...PHOTO_OPTIONS, selectionLimit: maximumCount };
      return readResponse(await launchImageLibrary(options), maximumCount);
    }
    // On Android, launchCamera fails without a prompt when the manifest declares CAMERA.
    const permission = await requestCameraPermission();
    if (permission !== 'granted') {
      return { status: permission };
    }
    return readResponse(await launchCamera(PHOTO_OPTIONS), maximumCount);
  },

  async getPhotoFile(photo) {
    const uri = toFileUri(getPhotoPath(photo));
    return { uri, name: getPhotoFileName(photo), mimeType: photo.mimeType };
  },

  deletePhoto: photo => deleteFile(getPhotoPath(photo)),
};
