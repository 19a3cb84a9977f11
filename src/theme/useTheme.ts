import { createContext, useContext } from 'react';
import { type Colors, DARK_COLORS, FLOATING_SHADOWS, LIGHT_COLORS } from './tokens';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The style of surfaces that float above the content. */
  floatingShadow: { boxShadow: string };
}

export const LIGHT_THEME: Theme = {
  colors: LIGHT_COLORS,
  isDark: false,
  floatingShadow: { boxShadow: FLOATING_SHADOWS.light },
};

export const DARK_THEME: Theme = {
  colors: DARK_COLORS,
  isDark: true,
  floatingShadow: { boxShadow: FLOATING_SHADOWS.dark },
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
