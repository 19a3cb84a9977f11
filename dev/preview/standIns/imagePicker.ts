import type { ImagePicker, Photo } from '../../../src/platform/images';
import { getDevice } from '../device';
import { createLocalFile } from './files';

const PHOTO_CACHE_NAME = 'photos';

function getCacheKey(photo: Photo): string {
  return `/photos/${photo.id}`;
}

function chooseFiles(maximumCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png';
  input.multiple = maximumCount > 1;
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])].slice(0, maximumCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function savePhoto(file: File): Promise<Photo> {
  const photo = { id: crypto.randomUUID(), mimeType: file.type, byteCount: file.size };
  const cache = await caches.open(PHOTO_CACHE_NAME);
  await cache.put(getCacheKey(photo), new Response(file));
  return photo;
}

/** Picks with a file input, for the camera too. Cache storage keeps the photos across reloads. */
export const imagePicker: ImagePicker = {
  async pickPhotos({ source, maximumCount }) {
    if (source === 'camera' && !getDevice().getSwitches().isCameraAllowed) {
      return { status: 'denied' };
    }
    const files = await chooseFiles(source === 'camera' ? 1 : maximumCount);
    if (files.length === 0) {
      return { status: 'cancelled' };
    }
    return { status: 'picked', photos: await Promise.all(files.map(savePhoto)) };
  },
  async getPhotoFile(photo) {
    const response = await caches.match(getCacheKey(photo));
    if (!response) {
      throw new Error(`Photo ${photo.id} is not in the cache`);
    }
    const extension = photo.mimeType === 'image/png' ? 'png' : 'jpg';
    return createLocalFile(await response.blob(), `${photo.id}.${extension}`);
  },
  async deletePhoto(photo) {
    const cache = await caches.open(PHOTO_CACHE_NAME);
    await cache.delete(getCacheKey(photo));
  },
};
