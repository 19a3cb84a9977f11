import { type PropsWithChildren, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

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

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && contentRef.current) {
        input.measureLayout(contentRef.current, (_x, y, _width, height) => {
          const offset = y + height + FIELD_MARGIN - viewportHeight.current;
          scrollRef.current?.scrollTo({ y: Math.max(offset, 0) });
        });
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={event => {
        viewportHeight.current = event.nativeEvent.layout.height;
      }}
      className="shrink grow-0"
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-5 pb-4 pt-2">
        {children}
      </View>
    </ScrollView>
  );
}
