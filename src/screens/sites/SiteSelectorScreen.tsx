import { Screen } from '../../components';
import { useOpenTab } from '../../navigation/useOpenTab';
import { SiteList } from './SiteList';

export function SiteSelectorScreen() {
  const openTab = useOpenTab();
  return (
    <Screen title="Choose a site" actions={null}>
      <SiteList onKeepSite={() => openTab('Home')} />
    </Screen>
  );
}
