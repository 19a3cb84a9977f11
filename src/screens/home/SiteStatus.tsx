import { View } from 'react-native';
import { IconButton, Spinner, StatusChip, Text } from '../../components';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Continues the header with the site's name and its sync status. */
export function SiteStatus() {
  const site = useCurrentSite();
  const status = useSyncStatus();
  const { syncNow, isSyncing } = useSyncNow();
  // Side insets keep it from the edges in landscape, so there it is a card.
  const isCard = useIsShortWindow();
  return (
    <View className={isCard ? 'mt-3 w-full max-w-content self-center px-4' : 'bg-primary-fill'}>
      <View
        className={`w-full max-w-content flex-row items-center gap-3 self-center bg-primary-fill px-4 ${isCard ? 'rounded-card py-3' : 'pb-14 pt-1'}`}
      >
        <View className="flex-1 gap-2">
          <Text role="heading" variant="display" color="onFill" numberOfLines={3}>
            {site.name}
          </Text>
          <StatusChip {...status} />
        </View>
        <View className="h-12 w-12 items-center justify-center rounded-xl bg-header-chip">
          {isSyncing ? (
            <Spinner label="Syncing" color="onFill" />
          ) : (
            <IconButton icon="sync" label="Sync now" variant="header" onPress={syncNow} />
          )}
        </View>
      </View>
    </View>
  );
}
