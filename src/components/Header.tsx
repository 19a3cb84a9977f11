import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { DrawerActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useContext } from 'react';
import { useUnreadCount } from '../features/notifications/useUnreadCount';
import { useCurrentSite } from '../features/sites/useCurrentSite';
import { useIsTablet } from '../hooks/useIsTablet';
import { formatBadgedName } from './Badge';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { SiteChip } from './SiteChip';

export interface HeaderProps {
  title: string;
  /** Replaces the scanner and the bell; null leaves the space empty. */
  actions?: ReactNode;
}

function ScannerAndBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <>
      <IconButton
        variant="header"
        icon="barcode-scan"
        label="Open scanner"
        onPress={() => navigation.navigate('Scanner', { mode: 'anything' })}
      />
      <IconButton
        variant="header"
        icon="bell-outline"
        label={formatBadgedName('Notifications', unreadCount, 'unread')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
    </>
  );
}

export const Header = memo(({ title, actions = <ScannerAndBell /> }: HeaderProps) => {
  const navigation = useNavigation();
  const site = useCurrentSite();
  const isTablet = useIsTablet();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  if (!isTab) {
    const backButton = (
      <IconButton variant="header" icon="arrow-left" label="Back" onPress={navigation.goBack} />
    );
    return (
      <HeaderBar title={title} subtitle={site.name} leading={backButton}>
        {actions}
      </HeaderBar>
    );
  }

  const menuButton = (
    <IconButton
      variant="header"
      icon="menu"
      label="Open menu"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
  return (
    <HeaderBar title={title} leading={isTablet ? null : menuButton}>
      <SiteChip hasName={isTablet} onPress={() => navigation.navigate('SiteSelector')} />
      {actions}
    </HeaderBar>
  );
});
