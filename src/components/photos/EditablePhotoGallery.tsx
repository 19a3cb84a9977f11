import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { type Attachment, getAttachmentId, isPhoto } from '../../domain/attachments';
import { deletePhotos } from '../../features/media/deletePhotos';
import { Icon } from '../Icon';
import { Meter } from '../Meter';
import { PhotoGallery } from './PhotoGallery';

export interface UploadState {
  status: 'sending' | 'failed';
  /** From 0 to 1, by photo id. An absent photo has not started. */
  fractions: Record<string, number>;
}

interface EditablePhotoGalleryProps<Item> extends PropsWithChildren {
  attachments: Item[];
  onChange(attachments: Item[]): void;
  upload?: UploadState;
}

function RemoveButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      // The target overhangs the corner, so that a tap on the photo does not remove it.
      className="absolute -right-4 -top-4 h-12 w-12 items-center justify-center active:opacity-70"
    >
      <View className="h-7 w-7 items-center justify-center rounded-full border border-input-border bg-card">
        <Icon name="close" size={16} color="text" />
      </View>
    </Pressable>
  );
}

function UploadIndicator({
  label,
  fraction,
  status,
}: {
  label: string;
  fraction: number;
  status: UploadState['status'];
}) {
  if (status === 'sending') {
    return (
      <View className="absolute inset-0 justify-center rounded-xl bg-scrim px-2.5">
        <Meter label={`Uploading ${label}`} value={fraction} maximum={1} />
      </View>
    );
  }
  return fraction === 1 ? null : (
    <View
      accessible
      role="img"
      aria-label={`Not uploaded: ${label}`}
      className="absolute bottom-1.5 left-1.5 rounded-full bg-danger-fill p-1"
    >
      <Icon name="exclamation-thick" size={14} color="onFill" />
    </View>
  );
}

/** Thumbnails with a remove button, and during or after an upload, its state. */
export function EditablePhotoGallery<Item extends Attachment>({
  attachments,
  onChange,
  upload,
  children,
}: EditablePhotoGalleryProps<Item>) {
  const { imagePicker } = useServices();

  function removeAttachment(attachment: Item) {
    onChange(attachments.filter(other => other !== attachment));
    void deletePhotos(imagePicker, [attachment]);
  }

  function renderOverlay(attachment: Item, index: number) {
    const label = `photo ${index + 1}`;
    const fraction = upload?.fractions[getAttachmentId(attachment)] ?? 0;
    return (
      <>
        {upload && isPhoto(attachment) && (
          <UploadIndicator label={label} fraction={fraction} status={upload.status} />
        )}
        {upload?.status !== 'sending' && (
          <RemoveButton label={`Remove ${label}`} onPress={() => removeAttachment(attachment)} />
        )}
      </>
    );
  }

  return (
    <PhotoGallery
      attachments={attachments}
      renderOverlay={renderOverlay}
      className="gap-3.5 pt-1.5"
    >
      {children}
    </PhotoGallery>
  );
}
