import { useNavigation } from '@react-navigation/native';
import { Card, Divider, ListRow } from '../../components';
import { formatCount } from '../../domain/formatQuantity';
import { useLowUnitCount } from '../../features/stock/lowStockHooks';

export function RestockEntry() {
  const navigation = useNavigation();
  const lowUnitCount = useLowUnitCount();
  return (
    <Card hasPadding={false}>
      <ListRow
        variant="plain"
        icon="qrcode-scan"
        title="Restock"
        subtitle="Scan bins to fill the cart"
        hasChevron
        onPress={() => navigation.navigate('Restock')}
      />
      <Divider />
      <ListRow
        variant="plain"
        icon="gauge-low"
        tone={lowUnitCount ? 'warning' : 'success'}
        title="Low stock"
        subtitle={
          lowUnitCount === undefined ? ' ' : `${formatCount(lowUnitCount, 'unit')} below target`
        }
        hasChevron
        onPress={() => navigation.navigate('LowStock')}
      />
    </Card>
  );
}
