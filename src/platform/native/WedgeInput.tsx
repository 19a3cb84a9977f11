import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, TextInput } from 'react-native';
import type { HardwareScannerInputProps } from '../scanner';

/** React Native has no event for "no field has focus", so the input polls for it. */
export const FOCUS_POLL_INTERVAL_MS = 200;

/** Undefined until the system has answered. */
function useIsScreenReaderEnabled(): boolean | undefined {
  const [isEnabled, setIsEnabled] = useState<boolean>();
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

function HiddenInput({ onScan }: Pick<HardwareScannerInputProps, 'onScan'>) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (isFocused) {
      return;
    }
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) {
        inputRef.current?.focus();
      }
    }, FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused]);

  return (
    <TextInput
      ref={inputRef}
      testID="wedge-input"
      style={styles.hidden}
      aria-hidden
      importantForAccessibility="no"
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      // These types turn off the smart punctuation and word composition that would alter a code.
      keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'}
      submitBehavior="submit"
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onSubmitEditing={({ nativeEvent: { text } }) => {
        inputRef.current?.clear();
        // A CR LF suffix submits twice, the second time with no text.
        if (text !== '') {
          onScan(text);
        }
      }}
    />
  );
}

/**
 * A wedge scanner types its code and Enter, and React Native delivers keys to text inputs only.
 * A screen reader follows input focus, so with one running, the scanner types into manual entry.
 */
export function WedgeInput({ isActive, onScan }: HardwareScannerInputProps) {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  return isActive && isScreenReaderEnabled === false ? <HiddenInput onScan={onScan} /> : null;
}

const styles = StyleSheet.create({
  // Android gives no focus to a view of size 0.
  hidden: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0 },
});
