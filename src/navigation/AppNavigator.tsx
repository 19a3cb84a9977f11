import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { selectUser } from '../features/session/sessionSlice';
import { selectCurrentSite } from '../features/sites/sitesSlice';
import { useAppSelector } from '../hooks/useAppSelector';
import { useConnectionAnnouncements } from '../hooks/useConnectionAnnouncements';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { FirstSiteScreen } from '../screens/sites/FirstSiteScreen';
import { useTheme } from '../theme/useTheme';
import { navigationRef } from './navigationRef';
import { RootDrawer } from './RootDrawer';

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.cardBorder,
        notification: colors.dangerFill,
      },
    }),
    [colors, isDark],
  );
}

export function AppNavigator() {
  const user = useAppSelector(selectUser);
  const site = useAppSelector(selectCurrentSite);
  const theme = useNavigationTheme();
  useConnectionAnnouncements();

  if (user === null) {
    return <SignInScreen />;
  }
  if (site === null) {
    return <FirstSiteScreen />;
  }
  // The key discards every open screen when the site changes.
  return (
    <NavigationContainer
      key={site.id}
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <RootDrawer />
    </NavigationContainer>
  );
}
