import { View } from 'react-native';
import { Statistic } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';
import { useLowUnitCount } from '../../features/stock/lowStockHooks';

export function RunProgress({ scannedCount }: { scannedCount: number }) {
  const lowCount = useLowUnitCount();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Statistic label="Scanned" value={formatQuantity(scannedCount)} />
      {lowCount !== undefined && (
        <Statistic label="Below target" value={formatQuantity(lowCount)} />
      )}
    </View>
  );
}
