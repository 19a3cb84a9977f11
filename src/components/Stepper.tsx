import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useServices } from '../context/ServicesContext';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { COMPACT_FONT_SCALE } from './Text';

const DIGIT_WIDTH = 12;
const MINIMUM_DIGIT_COUNT = 4;

interface StepperProps {
  value: number;
  onChange(value: number): void;
  label: string;
  maximum?: number;
  isInvalid?: boolean;
  isDisabled?: boolean;
  /** Whether a typed number is reported on each keystroke or when the field loses focus. */
  commitOn?: 'change' | 'blur';
  onFocus?(): void;
  /** Called after the typed number is reported. */
  onBlur?(): void;
}

/** Android's back button hides the keyboard but leaves the field focused, and so uncommitted. */
function useBlurOnKeyboardHide(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = KeyboardEvents.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isEnabled]);
}

export function Stepper({
  value,
  onChange,
  label,
  maximum = 1_000_000,
  isInvalid = false,
  isDisabled = false,
  commitOn = 'change',
  onFocus,
  onBlur,
}: StepperProps) {
  const { haptics } = useServices();
  const { fontScale } = useWindowDimensions();
  // Shown in place of `value` until the field loses focus, so no update overwrites the typing.
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? String(value);
  const shownValue = typedText ? Number(typedText) : value;
  const digitCount = Math.max(text.length, MINIMUM_DIGIT_COUNT);
  const inputWidth = digitCount * DIGIT_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
  useBlurOnKeyboardHide(typedText !== null);

  function commitValue(nextValue: number) {
    const clampedValue = Math.min(Math.max(nextValue, 0), maximum);
    if (clampedValue !== value) {
      onChange(clampedValue);
    }
  }

  function changeText(nextText: string) {
    const digits = nextText.replace(/\D/g, '');
    setTypedText(digits);
    if (commitOn === 'change' && digits !== '') {
      commitValue(Number(digits));
    }
  }

  function finishTyping() {
    if (commitOn === 'blur') {
      commitValue(shownValue);
    }
    setTypedText(null);
    onBlur?.();
  }

  function stepValue(change: number) {
    haptics.play('selection');
    commitValue(shownValue + change);
    setTypedText(null);
  }

  const color = isInvalid ? 'danger' : 'primary';
  return (
    <View
      className={`flex-row items-center justify-between rounded-2xl ${isInvalid ? 'bg-danger-tint' : 'bg-primary-tint'}`}
    >
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        color={color}
        isDisabled={isDisabled || shownValue <= 0}
        onPress={() => stepValue(-1)}
      />
      <Input
        aria-label={label}
        value={text}
        readOnly={isDisabled}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxLength={String(maximum).length}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        onChangeText={changeText}
        onFocus={onFocus}
        onBlur={finishTyping}
        className="min-h-12 p-0"
        style={[styles.input, { width: inputWidth }]}
      />
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        color={color}
        isDisabled={isDisabled || shownValue >= maximum}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 18, fontWeight: '900', fontVariant: ['tabular-nums'], textAlign: 'center' },
});
