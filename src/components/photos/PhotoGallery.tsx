import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { type Attachment, getAttachmentId } from '../../domain/attachments';
import { PhotoTile, type PhotoTileSize } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGalleryProps<Item> extends PropsWithChildren {
  attachments: Item[];
  tileSize?: PhotoTileSize;
  /** Drawn over a thumbnail. */
  renderOverlay?(attachment: Item, index: number): ReactNode;
  className?: string;
}

/** Thumbnails that open the full-screen viewer. `children` follow them in the same row. */
export function PhotoGallery<Item extends Attachment>({
  attachments,
  tileSize,
  renderOverlay,
  className = 'gap-2',
  children,
}: PhotoGalleryProps<Item>) {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  function openViewer(index: number) {
    Keyboard.dismiss();
    setViewedIndex(index);
  }

  return (
    <View className={`flex-row flex-wrap ${className}`}>
      {attachments.map((attachment, index) => (
        <View key={getAttachmentId(attachment)} className="max-w-full">
          <PhotoTile
            attachment={attachment}
            index={index}
            size={tileSize}
            onPress={() => openViewer(index)}
          />
          {renderOverlay?.(attachment, index)}
        </View>
      ))}
      {children}
      {viewedIndex !== null && (
        <PhotoViewer
          attachments={attachments}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}
