import { View } from 'react-native';
import { Screen, ScrollContent } from '../../components';
import { CatalogNotice } from '../../components/CatalogNotice';
import { refreshSite } from '../../features/sync/refreshSite';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { AttentionList } from './AttentionList';
import { BlanketPoCard } from './BlanketPoCard';
import { DeviceWarnings } from './DeviceWarnings';
import { HomeTiles } from './HomeTiles';
import { RestockEntry } from './RestockEntry';
import { SiteStatus } from './SiteStatus';

export function HomeScreen() {
  const dispatch = useAppDispatch();
  return (
    <Screen title="Home" hasOfflineStrip={false}>
      {/* The overlap leaves no seam when the header ends between two physical pixels. */}
      <View className="-mt-px flex-1">
        <ScrollContent
          header={
            <>
              <SiteStatus />
              <RestockEntry />
            </>
          }
          onRefresh={() => dispatch(refreshSite())}
        >
          <DeviceWarnings />
          <CatalogNotice />
          <AttentionList />
          <HomeTiles />
          <BlanketPoCard />
        </ScrollContent>
      </View>
    </Screen>
  );
}
