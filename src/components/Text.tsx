import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const TEXT_STYLES = StyleSheet.create({
  display: { fontSize: 26, lineHeight: 32, fontWeight: '900', fontVariant: ['tabular-nums'] },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '900' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  number: { fontSize: 18, lineHeight: 24, fontWeight: '900', fontVariant: ['tabular-nums'] },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

type TextVariant = keyof typeof TEXT_STYLES;

export const MAXIMUM_FONT_SCALE = 2;

// Large type grows less than body text, as in both platforms' own text styles.
const HEADLINE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.6,
  heading: 1.8,
  number: 1.8,
};

/** The largest text scale in bars, which cannot grow with their text. */
export const COMPACT_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' || variant === 'label' ? 'secondaryText' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={HEADLINE_FONT_SCALES[variant] ?? MAXIMUM_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color ?? defaultColor] }, style]}
      {...props}
    />
  );
}
