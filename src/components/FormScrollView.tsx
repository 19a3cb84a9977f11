import type { ComponentProps } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Leaves room under the focused field for its error and for an action bar or a button.
const KEYBOARD_CLEARANCE = 130;

/** A ScrollView that keeps the focused field above the keyboard. */
export function FormScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
