import { type PropsWithChildren, type ReactNode, type RefObject, useEffect } from 'react';
import { Pressable, type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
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
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // Otherwise the title, the footer and the keyboard would leave no room for the focused field.
  const isFooterScrolling = isKeyboardVisible && (isShortWindow || isLargeText);
  return (
    <View aria-hidden={!isOpen} className={`flex-1 ${isOpen ? '' : 'pointer-events-none'}`}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + (isShortWindow ? 8 : 24) }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            className="flex-1 bg-scrim"
          />
        </Animated.View>
        <Animated.View style={[styles.panel, panelStyle]}>
          <View
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-sheet border border-b-0 border-card-border bg-background"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-1 pl-5 pr-2">
                <View
                  className={`mr-3 h-1 w-10 self-center rounded-full bg-input-border ${isShortWindow ? 'mt-1.5' : 'my-2.5'}`}
                />
                <View className="flex-row items-start gap-2">
                  <View className="flex-1 gap-0.5 pt-2.5">
                    <Text
                      role="heading"
                      variant={isShortWindow ? 'heading' : 'title'}
                      numberOfLines={isShortWindow ? 1 : 3}
                    >
                      {title}
                    </Text>
                    {subtitle && <Text variant="caption">{subtitle}</Text>}
                  </View>
                  <IconButton icon="close" label="Close" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <SheetScrollView ref={scrollRef}>
              {children}
              {isFooterScrolling && footer}
            </SheetScrollView>
            {footer && !isFooterScrolling && (
              <View
                className={`gap-2 border-t border-card-border px-5 ${isShortWindow ? 'pb-1 pt-2' : 'pb-4 pt-3'}`}
              >
                {footer}
              </View>
            )}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: MAXIMUM_WIDTH },
});
