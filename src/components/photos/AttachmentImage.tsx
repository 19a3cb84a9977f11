import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { type Attachment, isPhoto } from '../../domain/attachments';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { useAuthenticatedSource } from '../../features/session/useAuthenticatedSource';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Photo } from '../../platform/images';
import { DARK_COLORS } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface ImageProps {
  label: string;
  /** A thumbnail is cropped to fill its frame; a full image fits inside it. */
  size: 'thumbnail' | 'full';
}

const RESIZE_MODES = { thumbnail: 'cover', full: 'contain' } as const;

function MissingImage({ size, message }: Pick<ImageProps, 'size'> & { message: string }) {
  const isFull = size === 'full';
  return (
    <View
      className="absolute inset-0 items-center justify-center gap-2"
      // Covers the viewer's loading indicator.
      style={isFull && { backgroundColor: DARK_COLORS.background }}
    >
      <Icon
        name="image-off-outline"
        size={isFull ? 44 : 24}
        color={isFull ? 'onFill' : 'secondaryText'}
      />
      {isFull && <Text color="onFill">{message}</Text>}
    </View>
  );
}

function DeviceImage({ photo, label, size }: ImageProps & { photo: Photo }) {
  const { imagePicker } = useServices();
  const [uri, setUri] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    imagePicker.getPhotoFile(photo).then(
      file => setUri(file.uri),
      () => setHasFailed(true),
    );
  }, [imagePicker, photo]);

  if (hasFailed) {
    return <MissingImage size={size} message="This photo is no longer on the device." />;
  }
  return uri === undefined ? null : (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      resizeMode={RESIZE_MODES[size]}
      // Android would otherwise decode every thumbnail at the camera's resolution.
      resizeMethod={size === 'thumbnail' ? 'resize' : 'auto'}
      style={StyleSheet.absoluteFill}
      onError={() => setHasFailed(true)}
    />
  );
}

function ServerImage({ imageKey, label, size }: ImageProps & { imageKey: string }) {
  const { AuthenticatedImage } = useServices();
  const source = useAuthenticatedSource(`/media/${imageKey}?thumbnail=${size === 'thumbnail'}`);
  const isOffline = useAppSelector(selectIsOffline);
  // Holds the connectivity at the failure, so that the image loads again when that changes.
  const [failure, setFailure] = useState<{ isOffline: boolean }>();

  if (failure?.isOffline === isOffline) {
    const message = isOffline ? 'Available when online' : "This photo couldn't be loaded.";
    return <MissingImage size={size} message={message} />;
  }
  return (
    <AuthenticatedImage
      {...source}
      accessibilityLabel={label}
      resizeMode={RESIZE_MODES[size]}
      style={StyleSheet.absoluteFill}
      onError={() => setFailure({ isOffline })}
    />
  );
}

/** Fills its parent. */
export function AttachmentImage({ attachment, ...props }: ImageProps & { attachment: Attachment }) {
  return isPhoto(attachment) ? (
    <DeviceImage key={attachment.id} photo={attachment} {...props} />
  ) : (
    <ServerImage key={attachment.key} imageKey={attachment.key} {...props} />
  );
}
