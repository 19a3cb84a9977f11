import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Card, ListRow } from '../../components';
import { formatCount } from '../../domain/formatQuantity';
import { useLowUnitCount } from '../../features/stock/lowStockHooks';

/** The buyer's main job. The card overlaps the bottom of SiteStatus. */
export function RestockEntry() {
  const navigation = useNavigation();
  const lowUnitCount = useLowUnitCount();
  return (
    <View className="-mt-10 w-full max-w-content self-center px-4">
      <Card hasPadding={false}>
        <ListRow
          variant="plain"
          icon={lowUnitCount === 0 ? 'gauge-full' : 'gauge-low'}
          tone={lowUnitCount === 0 ? 'success' : 'warning'}
          title="Low stock"
          subtitle={
            lowUnitCount === undefined
              ? 'Checking…'
              : `${formatCount(lowUnitCount, 'unit')} below target`
          }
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
