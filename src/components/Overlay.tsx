import type { PropsWithChildren } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { ColorScope } from '../theme/ColorScope';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called for Android's back button. */
  onRequestClose(): void;
}

/** Covers the whole window, above every screen, while it is mounted. */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const content = (
    <GestureHandlerRootView>
      <ColorScope>{children}</ColorScope>
    </GestureHandlerRootView>
  );
  // iOS cannot present a Modal while another modal screen, or the photo picker, is presented.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
