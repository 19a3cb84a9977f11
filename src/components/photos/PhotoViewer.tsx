import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Attachment } from '../../domain/attachments';
import { CARD_GAP, DARK_COLORS } from '../../theme/tokens';
import { announce } from '../announce';
import { IconButton } from '../IconButton';
import { Overlay } from '../Overlay';
import { Text } from '../Text';
import { AttachmentImage } from './AttachmentImage';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  attachments: Attachment[];
  initialIndex: number;
  onClose(): void;
}

/** Shows photos full screen, on a dark ground in both themes, while it is mounted. */
export function PhotoViewer({ attachments, initialIndex, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const attachment = attachments[index];
  const lastIndex = attachments.length - 1;
  const getLabel = (photoIndex: number) => `Photo ${photoIndex + 1} of ${attachments.length}`;

  function moveIndex(indexChange: number) {
    const nextIndex = Math.min(Math.max(index + indexChange, 0), lastIndex);
    setIndex(nextIndex);
    announce(getLabel(nextIndex));
  }

  return (
    <Overlay label="Photo viewer" onRequestClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        className="flex-1 items-center justify-center"
        style={{ backgroundColor: DARK_COLORS.background }}
      >
        <ActivityIndicator aria-hidden size="large" color={DARK_COLORS.secondaryText} />
        <ZoomableView key={index} onSwipeSideways={moveIndex} onSwipeDown={onClose}>
          <View className="absolute" style={insets}>
            {attachment && (
              <AttachmentImage attachment={attachment} label={getLabel(index)} size="full" />
            )}
          </View>
        </ZoomableView>
        <View
          className="absolute rounded-xl bg-scrim"
          style={{ top: insets.top + CARD_GAP, right: insets.right + CARD_GAP }}
        >
          <IconButton icon="close" label="Close photo" variant="header" onPress={onClose} />
        </View>
        {lastIndex > 0 && (
          <View
            className="absolute flex-row items-center gap-2 rounded-xl bg-scrim"
            style={{ bottom: insets.bottom + CARD_GAP }}
          >
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              variant="header"
              isDisabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <Text variant="strong" color="onFill">
              {index + 1} of {attachments.length}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              variant="header"
              isDisabled={index === lastIndex}
              onPress={() => moveIndex(1)}
            />
          </View>
        )}
      </View>
    </Overlay>
  );
}
