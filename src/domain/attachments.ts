import { z } from 'zod';
import type { Photo } from '../platform/images';

export const MAXIMUM_ATTACHMENT_COUNT = 5;
const MAXIMUM_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png'];

export const photoSchema = z.object({
  id: z.string(),
  mimeType: z.string(),
  byteCount: z.number(),
}) satisfies z.ZodType<Photo>;

/** A photo on the device, or an image that the server already holds. */
export const attachmentSchema = z.union([photoSchema, z.object({ key: z.string() })]);
export type Attachment = z.infer<typeof attachmentSchema>;

/** The media key of each uploaded photo, by the photo's id. */
export const uploadedKeysSchema = z.record(z.string(), z.string());
export type UploadedKeys = z.infer<typeof uploadedKeysSchema>;

export type PhotoProblem = 'unsupportedType' | 'tooLarge' | 'tooMany';

export function isPhoto(attachment: Attachment): attachment is Photo {
  return 'id' in attachment;
}

export function getAttachmentId(attachment: Attachment): string {
  return isPhoto(attachment) ? attachment.id : attachment.key;
}

function findPhotoProblem(photo: Photo, attachmentCount: number): PhotoProblem | null {
  if (!PHOTO_MIME_TYPES.includes(photo.mimeType)) {
    return 'unsupportedType';
  }
  if (photo.byteCount > MAXIMUM_PHOTO_BYTE_COUNT) {
    return 'tooLarge';
  }
  return attachmentCount >= MAXIMUM_ATTACHMENT_COUNT ? 'tooMany' : null;
}

/** Splits picked photos into those that may join `attachmentCount` attachments, and the others. */
export function validatePhotos(photos: Photo[], attachmentCount: number) {
  const accepted: Photo[] = [];
  const refused: { photo: Photo; problem: PhotoProblem }[] = [];
  for (const photo of photos) {
    const problem = findPhotoProblem(photo, attachmentCount + accepted.length);
    if (problem === null) {
      accepted.push(photo);
    } else {
      refused.push({ photo, problem });
    }
  }
  return { accepted, refused };
}
