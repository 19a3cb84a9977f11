import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider, type IconName } from '../components';
import { useUnreadCount } from '../features/notifications/useUnreadCount';
import { useIsTablet } from '../hooks/useIsTablet';
import { useSignOut } from '../hooks/useSignOut';
import { DrawerItem } from './DrawerItem';
import { PhoneDrawerProfile, TabletDrawerProfile } from './DrawerProfile';
import type { RootStackParameters } from './routes';

type RouteName = keyof RootStackParameters;

const DESTINATIONS: { routeName: RouteName; label: string; icon: IconName }[] = [
  { routeName: 'Tabs', label: 'Warehouse', icon: 'warehouse' },
  { routeName: 'Restock', label: 'Restock', icon: 'qrcode-scan' },
  { routeName: 'LowStock', label: 'Low stock', icon: 'gauge-low' },
  { routeName: 'Invoices', label: 'Invoices', icon: 'receipt-text-outline' },
  { routeName: 'Support', label: 'Support', icon: 'lifebuoy' },
  { routeName: 'Notifications', label: 'Notifications', icon: 'bell-outline' },
  { routeName: 'Settings', label: 'Settings', icon: 'cog-outline' },
];

interface DrawerContentProps extends DrawerContentComponentProps {
  isRail: boolean;
}

export function DrawerContent({ state, navigation, isRail }: DrawerContentProps) {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isOpen = useDrawerStatus() === 'open';
  const unreadCount = useUnreadCount();
  const requestSignOut = useSignOut();
  const [mainRoute] = state.routes;
  const activeRouteName = (mainRoute && getFocusedRouteNameFromRoute(mainRoute)) ?? 'Tabs';

  function openRoute(routeName: RouteName) {
    navigation.closeDrawer();
    navigation.navigate('Main', { screen: routeName, pop: true });
  }

  return (
    <View role="navigation" aria-hidden={!isTablet && !isOpen} className="flex-1 bg-card">
      <ScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        contentContainerClassName="grow"
      >
        {isTablet ? (
          <TabletDrawerProfile isRail={isRail} />
        ) : (
          <PhoneDrawerProfile onChangeSite={() => openRoute('SiteSelector')} />
        )}
        <View
          className={`grow gap-1 py-3 ${isRail ? 'px-1.5' : 'px-3'} ${isTablet ? 'border-r border-card-border' : ''}`}
          style={{ marginLeft: insets.left }}
        >
          {DESTINATIONS.map(({ routeName, label, icon }) => (
            <DrawerItem
              key={routeName}
              label={label}
              icon={icon}
              isRail={isRail}
              isActive={routeName === activeRouteName}
              unreadCount={routeName === 'Notifications' ? unreadCount : 0}
              onPress={() => openRoute(routeName)}
            />
          ))}
          <View className="grow" />
          <Divider />
          <DrawerItem label="Sign out" icon="logout" isRail={isRail} onPress={requestSignOut} />
        </View>
      </ScrollView>
    </View>
  );
}
