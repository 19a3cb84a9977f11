import { type PropsWithChildren, type ReactNode, type RefObject, useEffect } from 'react';
import { Pressable, type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

export const SHEET_ANIMATION_MS = 220;
const CLOSING_DISTANCE = 100;
const CLOSING_VELOCITY = 900;
const MAXIMUM_WIDTH = 600;

export interface SheetContentProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  onClose(): void;
}

function useSheetMotion(isOpen: boolean, onClose: () => void) {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: SHEET_ANIMATION_MS }));
  }, [isOpen, progress]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onChange(event => dragDistance.set(Math.max(event.translationY, 0)))
    .onEnd(event => {
      // The panel always returns, because an unsaved-work guard may refuse to close it.
      dragDistance.set(withTiming(0, { duration: SHEET_ANIMATION_MS }));
      if (event.translationY > CLOSING_DISTANCE || event.velocityY > CLOSING_VELOCITY) {
        onClose();
      }
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragDistance.get() }],
  }));
  return { dragGesture, scrimStyle, panelStyle };
}

/** The scrim and panel shared by Sheet and SheetScreen. It fills its parent. */
export function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  footer,
  scrollRef,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const { dragGesture, scrimStyle, panelStyle } = useSheetMotion(isOpen, onClose);
  return (
    <View aria-hidden={!isOpen} className={`flex-1 ${isOpen ? '' : 'pointer-events-none'}`}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View style={[styles.panel, panelStyle]}>
          <View
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-sheet bg-background"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-1 pl-5 pr-2">
                <View className="my-2.5 mr-3 h-1 w-10 self-center rounded-full bg-input-border" />
                <View className="flex-row items-start gap-2">
                  <View className="flex-1 gap-0.5 pt-2.5">
                    <Text role="heading" variant="title" numberOfLines={3}>
                      {title}
                    </Text>
                    {subtitle && <Text variant="caption">{subtitle}</Text>}
                  </View>
                  <IconButton icon="close" label="Close" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <SheetScrollView ref={scrollRef}>{children}</SheetScrollView>
            {footer && <View className="gap-2 px-5 pb-4 pt-2">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: MAXIMUM_WIDTH },
});
