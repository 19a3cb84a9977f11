import { useContext } from 'react';
import { OverlayContext } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { MAXIMUM_ATTACHMENT_COUNT, type PhotoProblem, validatePhotos } from '../domain/attachments';
import { deletePhotos } from '../features/media/deletePhotos';
import type { Photo, PhotoSource } from '../platform/images';
import { useToast } from './useToast';

const PROBLEM_MESSAGES: Record<PhotoProblem, string> = {
  unsupportedType: 'Only JPEG and PNG photos can be attached.',
  tooLarge: "A photo over 10 MB can't be attached.",
  tooMany: `You can attach up to ${MAXIMUM_ATTACHMENT_COUNT} photos.`,
};

const FAILURE_MESSAGES = {
  camera: {
    denied: 'Allow camera access in Settings to take a photo.',
    unavailable: "The camera isn't available. Choose a photo from your library.",
  },
  library: {
    denied: 'Allow photo access in Settings to choose a photo.',
    unavailable: "Your photo library couldn't be opened.",
  },
};

const COPY_FAILURE_MESSAGE = "The photo couldn't be saved. Free up some storage and try again.";

/** The returned function resolves with the photos that may be added, and explains the others. */
export function usePhotoPicker(attachmentCount: number): (source: PhotoSource) => Promise<Photo[]> {
  const { imagePicker, cameraScanner } = useServices();
  const showToast = useToast();
  const setOverlayHidden = useContext(OverlayContext);

  async function acceptPhotos(photos: Photo[]) {
    const { accepted, refused } = validatePhotos(photos, attachmentCount);
    const [firstRefused] = refused;
    if (firstRefused) {
      showToast({ tone: 'warning', message: PROBLEM_MESSAGES[firstRefused.problem] });
      await deletePhotos(
        imagePicker,
        refused.map(({ photo }) => photo),
      );
    }
    return accepted;
  }

  async function pickPhotos(source: PhotoSource) {
    const maximumCount = MAXIMUM_ATTACHMENT_COUNT - attachmentCount;
    setOverlayHidden?.(true);
    const result = await imagePicker
      .pickPhotos({ source, maximumCount })
      .finally(() => setOverlayHidden?.(false));
    if (result.status === 'picked') {
      return acceptPhotos(result.photos);
    }
    if (result.status !== 'cancelled') {
      const settingsAction = {
        label: 'Settings',
        onPress: () => cameraScanner.openSystemSettings(),
      };
      showToast({
        tone: 'warning',
        message: FAILURE_MESSAGES[source][result.status],
        action: result.status === 'denied' ? settingsAction : undefined,
      });
    }
    return [];
  }

  return source =>
    pickPhotos(source).catch(() => {
      showToast({ tone: 'danger', message: COPY_FAILURE_MESSAGE });
      return [];
    });
}
