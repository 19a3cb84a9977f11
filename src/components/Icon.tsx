// The static entry uses the font that the native projects install, instead of bundling a copy.
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const MAXIMUM_INLINE_SCALE = 1.6;

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** An icon in a line of text grows with the text size setting. */
  isInline?: boolean;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = 'secondaryText', isInline = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAXIMUM_INLINE_SCALE}
    />
  );
}
