import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { SHEET_ANIMATION_MS } from '../components/SheetPanel';

/** Continues a sheet's scrim over the permanent drawer. */
export function DrawerScrim({ onPress }: { onPress(): void }) {
  return (
    <Animated.View
      entering={FadeIn.duration(SHEET_ANIMATION_MS)}
      exiting={FadeOut.duration(SHEET_ANIMATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} className="flex-1 bg-scrim" />
    </Animated.View>
  );
}
