import { Pressable, View } from 'react-native';
import { type Attachment, MAXIMUM_ATTACHMENT_COUNT } from '../../domain/attachments';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { Photo, PhotoSource } from '../../platform/images';
import { Icon } from '../Icon';
import { COMPACT_FONT_SCALE, Text } from '../Text';
import { EditablePhotoGallery, type UploadState } from './EditablePhotoGallery';
import { PHOTO_SOURCES } from './photoSources';

interface PhotoAttachmentsProps<Item> {
  attachments: (Item | Photo)[];
  onChange(attachments: (Item | Photo)[]): void;
  upload?: UploadState;
}

/** A form's photo field. Removing a photo deletes its file at once. */
export function PhotoAttachments<Item extends Attachment = Photo>({
  attachments,
  onChange,
  upload,
}: PhotoAttachmentsProps<Item>) {
  const pickPhotos = usePhotoPicker(attachments.length);
  const canAdd = attachments.length < MAXIMUM_ATTACHMENT_COUNT && upload?.status !== 'sending';

  async function addPhotos(source: PhotoSource) {
    const photos = await pickPhotos(source);
    if (photos.length > 0) {
      onChange([...attachments, ...photos]);
    }
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionStrong">Photos (optional)</Text>
        <Text variant="caption">
          {attachments.length} of {MAXIMUM_ATTACHMENT_COUNT}
        </Text>
      </View>
      <EditablePhotoGallery attachments={attachments} onChange={onChange} upload={upload}>
        {canAdd &&
          PHOTO_SOURCES.map(({ source, icon, label, shortLabel }) => (
            <Pressable
              key={source}
              role="button"
              aria-label={label}
              onPress={() => addPhotos(source)}
              className="h-20 w-20 items-center justify-center gap-1 rounded-xl border border-dashed border-primary bg-primary-tint active:opacity-70"
            >
              <Icon name={icon} size={24} color="primary" />
              <Text variant="chip" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {shortLabel}
              </Text>
            </Pressable>
          ))}
      </EditablePhotoGallery>
    </View>
  );
}
