import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListRow, Meter, SectionTitle, ShowMoreButton, Text } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';
import { formatUnitArea, STORAGE_UNIT_KINDS } from '../../domain/storageUnit';
import { useProductUnits } from '../../features/catalog/catalogHooks';
import { useVisibleItems } from '../../hooks/useVisibleItems';
import type { StorageUnit } from '../../services/generated/types.gen';

function StockRow({ unit }: { unit: StorageUnit }) {
  const navigation = useNavigation();
  const tone = unit.onHand >= unit.restockTarget ? 'success' : 'warning';
  return (
    <ListRow
      icon={STORAGE_UNIT_KINDS[unit.kind].icon}
      tone="neutral"
      title={unit.unitCode}
      subtitle={formatUnitArea(unit)}
      onPress={() => navigation.navigate('UnitDetail', { storageUnitId: unit.id })}
      trailing={
        <View className="min-w-20 gap-1">
          <Text variant="number" className="text-right">
            {formatQuantity(unit.onHand)}
            <Text variant="caption"> / {formatQuantity(unit.restockTarget)}</Text>
          </Text>
          <Meter
            value={unit.onHand}
            maximum={unit.restockTarget}
            tone={tone}
            label="On hand against target"
          />
        </View>
      }
    />
  );
}

/** The storage units that are stocked with a product. */
export function ProductStock({ productId }: { productId: string }) {
  const { data: units = [] } = useProductUnits(productId);
  const [visibleUnits, showMoreProps] = useVisibleItems(units);
  if (units.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="On hand at this site" />
      {visibleUnits.map(unit => (
        <StockRow key={unit.id} unit={unit} />
      ))}
      <ShowMoreButton itemName="units" {...showMoreProps} />
    </>
  );
}
