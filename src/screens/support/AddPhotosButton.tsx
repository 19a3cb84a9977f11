import { useState } from 'react';
import { Keyboard } from 'react-native';
import { IconButton, ListRow, Sheet } from '../../components';
import { PHOTO_SOURCES } from '../../components/photos/photoSources';
import { MAXIMUM_ATTACHMENT_COUNT } from '../../domain/attachments';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { Photo, PhotoSource } from '../../platform/images';

interface AddPhotosButtonProps {
  attachmentCount: number;
  isDisabled: boolean;
  onAdd(photos: Photo[]): void;
}

export function AddPhotosButton({ attachmentCount, isDisabled, onAdd }: AddPhotosButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickPhotos = usePhotoPicker(attachmentCount);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  async function addPhotos(source: PhotoSource) {
    setIsSheetOpen(false);
    const photos = await pickPhotos(source);
    if (photos.length > 0) {
      onAdd(photos);
    }
  }

  return (
    <>
      <IconButton
        variant="tinted"
        icon="camera-plus-outline"
        label="Add photos"
        isDisabled={isDisabled || attachmentCount >= MAXIMUM_ATTACHMENT_COUNT}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Add photos"
        subtitle={`Up to ${MAXIMUM_ATTACHMENT_COUNT} in one message`}
      >
        {PHOTO_SOURCES.map(({ source, icon, label }) => (
          <ListRow key={source} icon={icon} title={label} onPress={() => addPhotos(source)} />
        ))}
      </Sheet>
    </>
  );
}
