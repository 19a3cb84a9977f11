import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastRequest } from '../hooks/useToast';
import { CARD_GAP } from '../theme/tokens';
import { SOLID_CLASSES } from '../theme/toneClasses';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

const ENTRANCE_DURATION_MS = 180;
const ENTRANCE_DISTANCE = 16;
// Below the header: the bottom of the screen belongs to the main action and the keyboard.
const HEADER_CLEARANCE = 64;

interface ToastProps extends ToastRequest {
  onDismiss(): void;
}

export function Toast({ message, tone = 'success', action, onDismiss }: ToastProps) {
  const { floatingShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * ENTRANCE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS }));
  }, [progress]);

  function performAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      style={[styles.container, { top: insets.top + HEADER_CLEARANCE }, entranceStyle]}
    >
      <View
        role="status"
        className="min-h-14 w-full max-w-md flex-row items-center gap-3 overflow-hidden rounded-2xl border border-card-border bg-card py-1.5 pl-4 pr-2"
        style={[floatingShadow, action ? null : styles.passive]}
      >
        <View className={`absolute bottom-0 left-0 top-0 w-1.5 ${SOLID_CLASSES[tone]}`} />
        <IconSquare icon={TONE_ICONS[tone]} tone={tone} size="small" />
        <Text variant="captionStrong" className="flex-1 py-1">
          {message}
        </Text>
        {action && (
          <Button label={action.label} variant="text" size="medium" onPress={performAction} />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: CARD_GAP,
    right: CARD_GAP,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
});
