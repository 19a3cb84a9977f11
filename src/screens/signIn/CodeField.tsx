import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Input, Text } from '../../components';
import { COMPACT_FONT_SCALE } from '../../components/Text';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  onChange(digits: string): void;
  isInvalid: boolean;
}

/** Six cells under one invisible input, so that typing, paste and autofill all work. */
export function CodeField({ value, onChange, isInvalid }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  function getCellClass(index: number): string {
    if (isInvalid) {
      return 'border border-danger bg-danger-tint';
    }
    const isNext = isFocused && index === value.length;
    return isNext ? 'border-2 border-primary bg-card' : 'border border-input-border bg-background';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-14 flex-1 items-center justify-center rounded-xl ${getCellClass(index)}`}
          >
            <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        aria-label="6-digit code"
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.invisible]}
      />
    </View>
  );
}

// iOS does not deliver touches, or offer Paste, to a view below an opacity of 0.01.
const styles = StyleSheet.create({ invisible: { opacity: 0.02, color: 'transparent' } });
