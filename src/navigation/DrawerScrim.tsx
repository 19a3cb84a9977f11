import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SHEET_ANIMATION_MS } from '../components/SheetPanel';

/** Continues a sheet's scrim over the permanent drawer. */
export function DrawerScrim({ onPress }: { onPress(): void }) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: SHEET_ANIMATION_MS }));
  }, [opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} className="flex-1 bg-scrim" />
    </Animated.View>
  );
}
