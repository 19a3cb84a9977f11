import { colorScheme } from 'nativewind';
import { type PropsWithChildren, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ColorScope } from './ColorScope';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './useTheme';

interface ThemeProviderProps extends PropsWithChildren {
  preference: 'system' | 'light' | 'dark';
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  // Makes the system's own parts, such as the navigation bar and the pickers, follow the choice.
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <ColorScope>{children}</ColorScope>
    </ThemeContext>
  );
}
