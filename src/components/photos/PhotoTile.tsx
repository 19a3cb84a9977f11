import { Pressable, View } from 'react-native';
import type { Attachment } from '../../domain/attachments';
import { AttachmentImage } from './AttachmentImage';

const SIZE_CLASSES = { small: 'h-20 w-20', medium: 'h-28 w-28', large: 'h-44 w-56' };

export type PhotoTileSize = keyof typeof SIZE_CLASSES;

interface PhotoTileProps {
  attachment: Attachment;
  index: number;
  size?: PhotoTileSize;
  onPress(): void;
}

export function PhotoTile({ attachment, index, size = 'small', onPress }: PhotoTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={`View photo ${index + 1}`}
      onPress={() => onPress()}
      className={`max-w-full overflow-hidden rounded-xl bg-neutral-tint active:opacity-70 ${SIZE_CLASSES[size]}`}
    >
      <View className="flex-1">
        <AttachmentImage attachment={attachment} label={`Photo ${index + 1}`} size="thumbnail" />
      </View>
    </Pressable>
  );
}
