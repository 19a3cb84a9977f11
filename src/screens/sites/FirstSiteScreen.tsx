import { View } from 'react-native';
import { IconButton } from '../../components';
import { HeaderBar } from '../../components/HeaderBar';
import { selectUser } from '../../features/session/sessionSlice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSideInsets } from '../../hooks/useSideInsets';
import { useSignOut } from '../../hooks/useSignOut';
import { SiteList } from './SiteList';

/** The site selector before any site is open, and so outside the navigator. */
export function FirstSiteScreen() {
  const user = useAppSelector(selectUser);
  const sideInsets = useSideInsets();
  const requestSignOut = useSignOut();
  return (
    <View className="flex-1 bg-background">
      <HeaderBar title="Choose a site" subtitle={user?.organizationName}>
        <IconButton variant="header" icon="logout" label="Sign out" onPress={requestSignOut} />
      </HeaderBar>
      <View className="flex-1" style={sideInsets}>
        <SiteList />
      </View>
    </View>
  );
}
