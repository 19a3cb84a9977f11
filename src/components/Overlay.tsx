import { type PropsWithChildren, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { OverlayContext } from '../context/OverlayContext';
import { ColorScope } from '../theme/ColorScope';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called for Android's back button. */
  onRequestClose(): void;
}

/** FullWindowOverlay also stays in front of system screens, so its content can ask to hide it. */
function WindowOverlay({ children }: PropsWithChildren) {
  const [isHidden, setIsHidden] = useState(false);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.container, isHidden && styles.hidden]}
      >
        <OverlayContext value={setIsHidden}>{children}</OverlayContext>
      </View>
    </FullWindowOverlay>
  );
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
    return <WindowOverlay>{content}</WindowOverlay>;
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

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
