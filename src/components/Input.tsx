import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { MAXIMUM_FONT_SCALE } from './Text';

const FONT_SIZE = 16;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A TextInput in the theme's colours, without a frame or a label. */
export function Input({ style, ...props }: InputProps) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={[{ color: colors.text, fontSize: FONT_SIZE }, style]}
      {...props}
    />
  );
}
