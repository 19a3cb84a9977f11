import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Action, Button } from '../../components';
import { CodeEntry } from '../../components/scanning/CodeEntry';
import { CAMERA_COLORS } from '../../components/scanning/scanAppearance';
import { ScanChoiceSheet } from '../../components/scanning/ScanChoiceSheet';
import type { ScanHandler } from '../../hooks/scanning/scanResult';
import { useCamera } from '../../hooks/scanning/useCamera';
import { useScanner } from '../../hooks/scanning/useScanner';
import { LastScans } from './LastScans';
import { Viewfinder } from './Viewfinder';

/** The picture continues behind the panel's rounded corners. */
const PANEL_OVERLAP = 32;
const SIDE_PANEL_WIDTH = 360;

interface FullScreenScannerProps {
  title: string;
  prompt: string;
  onScan: ScanHandler;
  /** The main button, beside manual entry. */
  action?: Action;
}

export function FullScreenScanner({ title, prompt, onScan, action }: FullScreenScannerProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scanner = useScanner(onScan);
  const camera = useCamera();
  const [isTyping, setIsTyping] = useState(false);
  const isEntryShown = isTyping || camera.problem !== undefined;
  const isLandscape = width > height;

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, isLandscape && styles.row]}
    >
      <Viewfinder
        title={title}
        prompt={prompt}
        camera={camera}
        scanner={scanner}
        onClose={() => navigation.goBack()}
        bottomInset={isLandscape ? insets.bottom : PANEL_OVERLAP}
      />
      <View
        className={`bg-card ${isLandscape ? 'rounded-tl-card' : 'max-h-[75%] rounded-t-sheet'}`}
        style={{
          // The status bar's text is white, so the panel starts below it.
          marginTop: isLandscape ? insets.top : -PANEL_OVERLAP,
          width: isLandscape ? SIDE_PANEL_WIDTH + insets.right : undefined,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        }}
      >
        <View className="w-full max-w-content shrink grow gap-3 self-center px-5 pb-4 pt-5">
          <LastScans scanner={scanner} isCompact={!isLandscape} />
          {isEntryShown && <CodeEntry onSubmit={scanner.submitCode} autoFocus={isTyping} />}
          {(!isEntryShown || action) && (
            <View className="flex-row flex-wrap gap-3">
              {!isEntryShown && (
                <Button
                  label="Type a code"
                  icon="keyboard-outline"
                  variant="secondary"
                  className="grow"
                  onPress={() => setIsTyping(true)}
                />
              )}
              {action && <Button {...action} className="grow" />}
            </View>
          )}
        </View>
      </View>
      <ScanChoiceSheet scanner={scanner} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: CAMERA_COLORS.background },
  row: { flexDirection: 'row' },
});
