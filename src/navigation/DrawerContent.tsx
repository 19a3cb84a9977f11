import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { memo, useCallback } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider, type IconName } from '../components';
import { useUnreadCount } from '../features/notifications/useUnreadCount';
import { useIsTablet } from '../hooks/useIsTablet';
import { useSignOut } from '../hooks/useSignOut';
import { DrawerItem } from './DrawerItem';
import { PhoneDrawerProfile, TabletDrawerProfile } from './DrawerProfile';
import { DrawerScrim } from './DrawerScrim';
import { navigationRef } from './navigationRef';
import type { RootStackParameters } from './routes';

type RouteName = keyof RootStackParameters;

interface Destination {
  routeName: RouteName;
  label: string;
  icon: IconName;
}

const DESTINATIONS: Destination[] = [
  { routeName: 'Tabs', label: 'Warehouse', icon: 'warehouse' },
  { routeName: 'Restock', label: 'Restock', icon: 'qrcode-scan' },
  { routeName: 'LowStock', label: 'Low stock', icon: 'gauge-low' },
  { routeName: 'Invoices', label: 'Invoices', icon: 'receipt-text-outline' },
  { routeName: 'Support', label: 'Support', icon: 'lifebuoy' },
  { routeName: 'Notifications', label: 'Notifications', icon: 'bell-outline' },
  { routeName: 'Settings', label: 'Settings', icon: 'cog-outline' },
];

function isDestination(routeName: string): boolean {
  return DESTINATIONS.some(destination => destination.routeName === routeName);
}

interface DestinationItemProps extends Destination {
  isRail: boolean;
  isActive: boolean;
  unreadCount: number;
  onOpen(routeName: RouteName): void;
}

const DestinationItem = memo(({ routeName, onOpen, ...itemProps }: DestinationItemProps) => (
  <DrawerItem {...itemProps} onPress={() => onOpen(routeName)} />
));

const SignOutItem = memo(({ isRail }: { isRail: boolean }) => {
  const requestSignOut = useSignOut();
  return <DrawerItem label="Sign out" icon="logout" isRail={isRail} onPress={requestSignOut} />;
});

interface DrawerContentProps extends DrawerContentComponentProps {
  isRail: boolean;
}

/** Every navigation renders the drawer, even a closed one, so its parts are memoized. */
export function DrawerContent({ state, navigation, isRail }: DrawerContentProps) {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isOpen = useDrawerStatus() === 'open';
  const unreadCount = useUnreadCount();
  const stackRouteNames = state.routes[0]?.state?.routes.map(route => route.name) ?? [];
  // A detail screen belongs to the destination from which it was opened.
  const activeRouteName = stackRouteNames.filter(isDestination).at(-1) ?? 'Tabs';
  // On iOS, a sheet's route covers the whole window. Elsewhere it covers only the stack.
  const isBesideSheet =
    isTablet && stackRouteNames.at(-1) === 'Allocation' && Platform.OS !== 'ios';
  const isHidden = isTablet ? isBesideSheet : !isOpen;

  const openRoute = useCallback(
    (routeName: RouteName) => {
      navigation.closeDrawer();
      navigation.navigate('Main', { screen: routeName, pop: true });
    },
    [navigation],
  );
  const openSiteSelector = useCallback(() => openRoute('SiteSelector'), [openRoute]);

  return (
    <View role="navigation" aria-hidden={isHidden} className="flex-1 bg-card">
      <ScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        contentContainerClassName="grow"
      >
        {isTablet ? (
          <TabletDrawerProfile isRail={isRail} />
        ) : (
          <PhoneDrawerProfile onChangeSite={openSiteSelector} />
        )}
        <View
          className={`grow gap-1 py-3 ${isRail ? 'px-1.5' : 'px-3'} ${isTablet ? 'border-r border-card-border' : ''}`}
          style={{ marginLeft: insets.left }}
        >
          {DESTINATIONS.map(destination => (
            <DestinationItem
              key={destination.routeName}
              {...destination}
              isRail={isRail}
              isActive={destination.routeName === activeRouteName}
              unreadCount={destination.routeName === 'Notifications' ? unreadCount : 0}
              onOpen={openRoute}
            />
          ))}
          <View className="grow" />
          <Divider />
          <SignOutItem isRail={isRail} />
        </View>
      </ScrollView>
      {isBesideSheet && <DrawerScrim onPress={() => navigationRef.goBack()} />}
    </View>
  );
}
