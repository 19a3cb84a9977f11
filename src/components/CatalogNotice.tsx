import { View } from 'react-native';
import { formatShortDate } from '../domain/formatDate';
import { useCatalogStatus } from '../features/catalog/useCatalogStatus';
import { useSyncNow } from '../hooks/useSyncNow';
import { Banner } from './Banner';
import { Card } from './Card';
import { Meter } from './Meter';
import { Text } from './Text';

function FirstSyncProgress({ progress }: { progress: number }) {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="strong" className="shrink">
          Saving the catalog for offline use
        </Text>
        <Text variant="number" color="primary">
          {Math.round(progress * 100)}%
        </Text>
      </View>
      <Meter value={progress} maximum={1} label="Catalog download" />
    </Card>
  );
}

/** The progress of a site's first sync, or a warning that its catalog is stale, or nothing. */
export function CatalogNotice() {
  const { isSyncing, progress, syncedAt, isStale } = useCatalogStatus();
  const { syncNow } = useSyncNow();

  if (syncedAt === null) {
    return isSyncing ? <FirstSyncProgress progress={progress ?? 0} /> : null;
  }
  if (!isStale) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title="Catalog is out of date"
      message={`Last synced ${formatShortDate(syncedAt)}. Prices may have changed.`}
      action={{ label: 'Sync now', onPress: syncNow }}
    />
  );
}
