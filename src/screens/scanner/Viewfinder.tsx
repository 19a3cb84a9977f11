import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, Text } from '../../components';
import type { EmptyStateProps } from '../../components/EmptyState';
import { CameraButton, CameraPrompt, TorchButton } from '../../components/scanning/CameraControls';
import { CameraPreview } from '../../components/scanning/CameraPreview';
import { describeCameraProblem } from '../../components/scanning/describeCameraProblem';
import { ScanFrame } from '../../components/scanning/ScanFrame';
import { COMPACT_FONT_SCALE } from '../../components/Text';
import type { Camera } from '../../hooks/scanning/useCamera';
import type { Scanner } from '../../hooks/scanning/useScanner';

function CameraProblemMessage({ icon, title, message, action }: EmptyStateProps) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-8 py-4"
    >
      <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-header-chip">
        <Icon name={icon} size={32} color="onFill" />
      </View>
      <Text role="heading" variant="heading" color="onFill" className="text-center">
        {title}
      </Text>
      <Text color="onFill" className="max-w-80 text-center">
        {message}
      </Text>
      {action && <Button {...action} size="medium" className="mt-2 min-w-40" />}
    </ScrollView>
  );
}

interface ViewfinderProps {
  title: string;
  prompt: string;
  camera: Camera;
  scanner: Scanner;
  onClose(): void;
  /** The height that the panel or the home bar covers at the lower edge. */
  bottomInset: number;
}

/** The camera with its controls, or the reason that there is none. */
export function Viewfinder({
  title,
  prompt,
  camera,
  scanner,
  onClose,
  bottomInset,
}: ViewfinderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingBottom: bottomInset }}>
      <CameraPreview camera={camera} scanner={scanner} />
      <View className="bg-scrim" style={{ paddingTop: insets.top, paddingLeft: insets.left }}>
        <View className="flex-row items-center gap-2 px-3 py-2">
          <CameraButton icon="close" label="Close scanner" onPress={onClose} />
          <Text
            role="heading"
            variant="heading"
            color="onFill"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="flex-1 text-center"
          >
            {title}
          </Text>
          <View className="w-12">
            <TorchButton camera={camera} />
          </View>
        </View>
      </View>
      {camera.problem ? (
        <CameraProblemMessage {...describeCameraProblem(camera.problem, camera)} />
      ) : (
        <View
          className="pointer-events-none flex-1 items-center justify-center gap-5 overflow-hidden px-10 py-5"
          style={{ marginLeft: insets.left }}
        >
          <View className="max-h-64 w-full max-w-96 flex-1">
            <ScanFrame status={scanner.frameStatus} />
          </View>
          <CameraPrompt text={prompt} />
        </View>
      )}
    </View>
  );
}
