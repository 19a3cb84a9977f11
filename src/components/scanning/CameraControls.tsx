import { Pressable, View } from 'react-native';
import type { Camera } from '../../hooks/scanning/useCamera';
import { Icon, type IconName } from '../Icon';
import { COMPACT_FONT_SCALE, Text } from '../Text';

interface CameraButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isHighlighted?: boolean;
}

/** A button that stays legible over any camera picture. */
export function CameraButton({ icon, label, onPress, isHighlighted }: CameraButtonProps) {
  const surfaceClass = isHighlighted ? 'bg-primary-fill' : 'bg-scrim';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-70 ${surfaceClass}`}
    >
      <Icon name={icon} size={24} color="onFill" />
    </Pressable>
  );
}

export function TorchButton({ camera }: { camera: Camera }) {
  if (!camera.isPermitted || !camera.hasTorch) {
    return null;
  }
  return (
    <CameraButton
      icon={camera.isTorchOn ? 'flashlight' : 'flashlight-off'}
      label={camera.isTorchOn ? 'Turn torch off' : 'Turn torch on'}
      isHighlighted={camera.isTorchOn}
      onPress={camera.toggleTorch}
    />
  );
}

export function CameraPrompt({ text }: { text: string }) {
  return (
    <View className="pointer-events-none self-center rounded-2xl bg-scrim px-3 py-1.5">
      <Text
        variant="captionStrong"
        color="onFill"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="text-center"
      >
        {text}
      </Text>
    </View>
  );
}
