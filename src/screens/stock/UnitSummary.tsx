import { View } from 'react-native';
import { Card, IconSquare, Statistic, Text } from '../../components';
import { getStockTone, StockMeter } from '../../components/stock/StockMeter';
import { formatQuantity } from '../../domain/formatQuantity';
import {
  formatUnitArea,
  getRecommendedQuantity,
  STORAGE_UNIT_KINDS,
} from '../../domain/storageUnit';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { StorageUnit } from '../../services/generated';

interface UnitSummaryProps {
  unit: StorageUnit;
  onOrderQuantity: number;
}

export function UnitSummary({ unit, onOrderQuantity }: UnitSummaryProps) {
  const isLargeText = useIsLargeText();
  const kind = STORAGE_UNIT_KINDS[unit.kind];
  const shortage = getRecommendedQuantity(unit);
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          {!isLargeText && <IconSquare icon={kind.icon} />}
          <View className="flex-1">
            <Text role="heading" variant="title">
              {unit.unitCode}
            </Text>
            <Text variant="caption">
              {kind.label} · {formatUnitArea(unit)}
            </Text>
          </View>
        </View>
        <StockMeter unit={unit} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="captionStrong" color={getStockTone(unit)}>
            {shortage === 0 ? 'At target' : `${formatQuantity(shortage)} below target`}
          </Text>
          <Text variant="caption">Label {unit.barcode}</Text>
        </View>
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <Statistic label="On hand" value={formatQuantity(unit.onHand)} />
        <Statistic label="Target" value={formatQuantity(unit.restockTarget)} />
        <Statistic label="On order" value={formatQuantity(onOrderQuantity)} />
      </View>
    </>
  );
}
