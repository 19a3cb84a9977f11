import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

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
      style={[{ color: colors.text }, style]}
      {...props}
    />
  );
}
