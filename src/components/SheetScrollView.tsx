import { type PropsWithChildren, type RefObject, useEffect, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

// Leaves room for the field's hint or error.
const FIELD_MARGIN = 40;

interface SheetScrollViewProps extends PropsWithChildren {
  ref?: RefObject<ScrollView | null>;
}

/** A sheet shrinks above the keyboard, so this scrolls the focused field back into view. */
export function SheetScrollView({ ref, children }: SheetScrollViewProps) {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);
  const scrollOffset = useRef(0);

  useEffect(() => {
    // React Native's Keyboard watches the activity's window, and an Android sheet has its own.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && contentRef.current) {
        input.measureLayout(contentRef.current, (_x, y, _width, height) => {
          const offset = y + height + FIELD_MARGIN - viewportHeight.current;
          if (offset > scrollOffset.current) {
            scrollRef.current?.scrollTo({ y: offset });
          }
        });
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={event => {
        viewportHeight.current = event.nativeEvent.layout.height;
      }}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
      className="shrink grow-0"
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-5 pb-4 pt-2">
        {children}
      </View>
    </ScrollView>
  );
}
