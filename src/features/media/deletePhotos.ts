import { type Attachment, isPhoto } from '../../domain/attachments';
import type { ImagePicker } from '../../platform/images';

/** Deletes the device's copies. It never throws: a leftover file costs only storage. */
export async function deletePhotos(
  imagePicker: ImagePicker,
  attachments: Attachment[],
): Promise<void> {
  await Promise.allSettled(
    attachments.filter(isPhoto).map(photo => imagePicker.deletePhoto(photo)),
  );
}
