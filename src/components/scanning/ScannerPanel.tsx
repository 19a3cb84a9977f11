import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useCamera } from '../../hooks/scanning/useCamera';
import type { Scanner } from '../../hooks/scanning/useScanner';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from '../Button';
import { Card } from '../Card';
import type { EmptyStateProps } from '../EmptyState';
import { IconButton } from '../IconButton';
import { IconSquare } from '../IconSquare';
import { COMPACT_FONT_SCALE, Text } from '../Text';
import { CameraButton, CameraPrompt, TorchButton } from './CameraControls';
import { CameraPreview } from './CameraPreview';
import { CodeEntry } from './CodeEntry';
import { describeCameraProblem } from './describeCameraProblem';
import { ScanChoiceSheet } from './ScanChoiceSheet';
import { ScanFrame } from './ScanFrame';
import { ScanResultRow } from './ScanResultRow';

// Of the window's height. In landscape, the panel stands beside the list.
const CAMERA_HEIGHT_FRACTIONS = { aboveList: 0.2, besideList: 0.44 };
const MINIMUM_CAMERA_HEIGHT = 124;

function CameraAdvice({ message, action }: Pick<EmptyStateProps, 'message' | 'action'>) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <Text variant="caption" className="grow-[100] basis-40">
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" size="medium" className="grow" />}
    </View>
  );
}

interface ScannerPanelProps {
  scanner: Scanner;
  /** What to scan next. */
  prompt: string;
  /** Opens the full-screen scanner. */
  onExpand?(): void;
}

/** A camera that stays open above a list, with the latest result and manual entry. */
export function ScannerPanel({ scanner, prompt, onExpand }: ScannerPanelProps) {
  const { height: windowHeight } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const isLargeText = useIsLargeText();
  const [isCameraHidden, setIsCameraHidden] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  // The keyboard needs the camera's space.
  const isCameraEnabled = !isCameraHidden && !isTyping;
  const camera = useCamera({ isEnabled: isCameraEnabled });
  const problem =
    isCameraEnabled && camera.problem ? describeCameraProblem(camera.problem, camera) : undefined;
  const isCameraShown = isCameraEnabled && problem === undefined;
  const isEntryShown = isTyping || problem !== undefined;
  const heightFraction = CAMERA_HEIGHT_FRACTIONS[isLandscape ? 'besideList' : 'aboveList'];
  const cameraHeight = Math.max(windowHeight * heightFraction, MINIMUM_CAMERA_HEIGHT);
  const [latestRecord] = scanner.records;
  // The first result takes the advice's space, and large text leaves none for its button.
  const isAdviceShown = latestRecord === undefined;
  const isActionInTitle = isLargeText || !isAdviceShown;

  function startTyping() {
    setIsTyping(true);
  }

  function toggleCamera() {
    setIsCameraHidden(isCameraEnabled);
    setIsTyping(false);
  }

  return (
    <Card hasPadding={false}>
      {isCameraShown ? (
        <View className="flex-row gap-2 p-2.5" style={{ height: cameraHeight }}>
          <CameraPreview camera={camera} scanner={scanner} />
          <View className="justify-between">
            <CameraButton icon="chevron-up" label="Hide camera" onPress={toggleCamera} />
            {onExpand && (
              <CameraButton icon="arrow-expand" label="Full-screen scanner" onPress={onExpand} />
            )}
          </View>
          <View className="pointer-events-none flex-1 items-center justify-center gap-2">
            <View className="max-h-44 w-full max-w-80 flex-1">
              <ScanFrame status={scanner.frameStatus} />
            </View>
            <CameraPrompt text={prompt} />
          </View>
          <View className="flex-col-reverse justify-between">
            <CameraButton icon="keyboard-outline" label="Type a code" onPress={startTyping} />
            <TorchButton camera={camera} />
          </View>
        </View>
      ) : (
        <View className="flex-row items-center py-1.5 pl-3 pr-1">
          <IconSquare icon={problem?.icon ?? 'barcode-scan'} size="small" />
          <Text variant="strong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="ml-3 flex-1">
            {problem?.title ?? prompt}
          </Text>
          {isActionInTitle && problem?.action && (
            <IconButton
              icon={camera.problem === 'denied' ? 'cog-outline' : 'refresh'}
              {...problem.action}
            />
          )}
          {!isEntryShown && (
            <IconButton icon="keyboard-outline" label="Type a code" onPress={startTyping} />
          )}
          <IconButton
            icon={isCameraEnabled ? 'chevron-up' : 'camera-outline'}
            label={isCameraEnabled ? 'Hide camera' : 'Show camera'}
            onPress={toggleCamera}
          />
        </View>
      )}
      {isEntryShown && (
        <View className="gap-2 px-3 pb-3">
          {isAdviceShown && problem && (
            <CameraAdvice
              message={problem.message}
              action={isActionInTitle ? undefined : problem.action}
            />
          )}
          <CodeEntry onSubmit={scanner.submitCode} autoFocus={isTyping} />
        </View>
      )}
      {latestRecord && (
        <View className="border-t border-card-border px-3 py-2">
          <ScanResultRow result={latestRecord} onActionPressed={scanner.dismissOptions} />
        </View>
      )}
      <ScanChoiceSheet scanner={scanner} />
    </Card>
  );
}
