import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Card, ListRow } from '../../components';
import { formatCount } from '../../domain/formatQuantity';
import { useCatalogStatus } from '../../features/catalog/useCatalogStatus';
import { useLowUnitCount } from '../../features/stock/lowStockHooks';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

function formatLowUnitCount(count: number | undefined): string {
  if (count === undefined) {
    return 'Waiting for the catalog';
  }
  return count === 0
    ? 'Nothing is below target'
    : `${formatCount(count, 'storage unit')} below target`;
}

/** The buyer's main job. In portrait, the card overlaps the bottom of SiteStatus. */
export function RestockEntry() {
  const navigation = useNavigation();
  const { syncedAt } = useCatalogStatus();
  const savedCount = useLowUnitCount();
  // Before the first sync ends, a count of 0 would say that all is well.
  const lowUnitCount = syncedAt === null ? undefined : savedCount;
  const marginClass = useIsShortWindow() ? 'mt-3' : '-mt-10';
  return (
    <View className={`w-full max-w-content self-center px-4 ${marginClass}`}>
      <Card hasPadding={false}>
        <ListRow
          variant="plain"
          icon={lowUnitCount === 0 ? 'gauge-full' : 'gauge-low'}
          tone={lowUnitCount === 0 ? 'success' : 'warning'}
          title="Low stock"
          subtitle={formatLowUnitCount(lowUnitCount)}
          hasChevron
          onPress={() => navigation.navigate('LowStock')}
        />
        <Button
          label="Scan to restock"
          icon="qrcode-scan"
          className="mx-4 mb-4"
          onPress={() => navigation.navigate('Restock')}
        />
      </Card>
    </View>
  );
}
