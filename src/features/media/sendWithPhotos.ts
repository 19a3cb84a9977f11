import { type Attachment, isPhoto, type UploadedKeys } from '../../domain/attachments';
import type { ImagePicker } from '../../platform/images';
import type { ApiClient } from '../../services/createApiClient';
import { toFailure } from '../../services/AppError';
import { zMissingMediaDetails, zUploadedMedia } from '../../services/generated/zod.gen';
import { deletePhotos } from './deletePhotos';

interface PhotoRequest<Result> {
  client: ApiClient;
  imagePicker: ImagePicker;
  attachments: Attachment[];
  /** What earlier attempts uploaded. Those photos are not uploaded again. */
  uploadedKeys: UploadedKeys;
  saveUploadedKeys(uploadedKeys: UploadedKeys): Promise<unknown>;
  onProgress?(photoId: string, fraction: number): void;
  /** Sends the message or receipt. `getKeys` maps any of `attachments` to their media keys. */
  send(getKeys: (attachments: Attachment[]) => string[]): Promise<Result>;
}

async function uploadPhotos(
  { client, imagePicker, attachments, saveUploadedKeys, onProgress }: PhotoRequest<unknown>,
  earlierKeys: UploadedKeys,
): Promise<UploadedKeys> {
  let keys = earlierKeys;
  // One at a time, so that a weak connection completes some uploads before it drops.
  for (const photo of attachments.filter(isPhoto)) {
    if (!(photo.id in keys)) {
      const { key } = await client.upload({
        path: '/media',
        file: await imagePicker.getPhotoFile(photo),
        schema: zUploadedMedia,
        onProgress: fraction => onProgress?.(photo.id, fraction),
      });
      keys = { ...keys, [photo.id]: key };
      await saveUploadedKeys(keys);
    }
  }
  return keys;
}

function sendKeys<Result>({ send }: PhotoRequest<Result>, keys: UploadedKeys): Promise<Result> {
  return send(attachments =>
    attachments.flatMap(item => (isPhoto(item) ? (keys[item.id] ?? []) : item.key)),
  );
}

/** The server deletes an upload that stays unattached for 7 days; such photos are sent again. */
async function uploadAndSend<Result>(request: PhotoRequest<Result>): Promise<Result> {
  const keys = await uploadPhotos(request, request.uploadedKeys);
  try {
    return await sendKeys(request, keys);
  } catch (error) {
    const { code, details } = toFailure(error);
    if (code !== 'media_not_found') {
      throw error;
    }
    const missingKeys = zMissingMediaDetails.parse(details).keys;
    const remainingEntries = Object.entries(keys).filter(([, key]) => !missingKeys.includes(key));
    return sendKeys(request, await uploadPhotos(request, Object.fromEntries(remainingEntries)));
  }
}

/** Uploads the photos, sends the request, and once it is accepted deletes the device's copies. */
export async function sendWithPhotos<Result>(request: PhotoRequest<Result>): Promise<Result> {
  const result = await uploadAndSend(request);
  await deletePhotos(request.imagePicker, request.attachments);
  return result;
}
