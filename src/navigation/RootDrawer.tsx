import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../hooks/useIsTablet';
import { useTheme } from '../theme/useTheme';
import { DrawerContent } from './DrawerContent';
import { RootStack } from './RootStack';
import type { DrawerParameters } from './routes';

const DRAWER_WIDTH = 288;
const RAIL_WIDTH = 96;
// In a narrower window, the full drawer would leave too little room for two panes.
const MINIMUM_WIDTH_FOR_FULL_DRAWER = 1100;

const Drawer = createDrawerNavigator<DrawerParameters>();

function renderFullDrawer(props: DrawerContentComponentProps) {
  return <DrawerContent {...props} isRail={false} />;
}

function renderRail(props: DrawerContentComponentProps) {
  return <DrawerContent {...props} isRail />;
}

export function RootDrawer() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isRail = isTablet && width < MINIMUM_WIDTH_FOR_FULL_DRAWER;
  return (
    <Drawer.Navigator
      drawerContent={isRail ? renderRail : renderFullDrawer}
      screenOptions={({ route }) => ({
        headerShown: false,
        drawerType: isTablet ? 'permanent' : 'front',
        drawerStyle: {
          width: (isRail ? RAIL_WIDTH : DRAWER_WIDTH) + insets.left,
          overflow: 'hidden',
          // DrawerContent draws the border, so that it stops below the header.
          borderRightWidth: 0,
        },
        overlayColor: colors.scrim,
        // Above the tabs, a swipe from the edge means "back".
        swipeEnabled: (getFocusedRouteNameFromRoute(route) ?? 'Tabs') === 'Tabs',
      })}
    >
      <Drawer.Screen name="Main" component={RootStack} />
    </Drawer.Navigator>
  );
}
