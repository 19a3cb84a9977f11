import { View } from 'react-native';
import { Button, Card, IconSquare, KeyValueList, Text } from '../../components';
import { formatDateTime } from '../../domain/formatDate';
import { formatCount } from '../../domain/formatQuantity';
import { useProductCount } from '../../features/catalog/catalogHooks';
import { useCatalogStatus } from '../../features/catalog/useCatalogStatus';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUnsentWorkText } from '../../hooks/useUnsentWorkText';

export function SyncCard() {
  const status = useSyncStatus();
  const { syncedAt } = useCatalogStatus();
  const { data: productCount = 0 } = useProductCount();
  const unsentWork = useUnsentWorkText();
  const { syncNow, isSyncing } = useSyncNow();
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconSquare icon={status.icon} tone={status.tone} />}
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{status.label}</Text>
          <Text variant="caption">Also syncs every 6 hours on Wi-Fi or while charging</Text>
        </View>
      </View>
      <KeyValueList
        rows={[
          { label: 'Last sync', value: syncedAt === null ? 'Never' : formatDateTime(syncedAt) },
          { label: 'Saved for offline', value: formatCount(productCount, 'product') },
          { label: 'Unsent work', value: unsentWork ?? 'None' },
        ]}
      />
      <Button
        label="Sync now"
        icon="sync"
        variant="secondary"
        size="medium"
        isLoading={isSyncing}
        onPress={syncNow}
      />
    </Card>
  );
}
