import { View } from 'react-native';
import { Meter, Text } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';
import { getRecommendedQuantity } from '../../domain/storageUnit';
import type { StorageUnit } from '../../services/generated';

export function StockLevel({ unit }: { unit: StorageUnit }) {
  const isAtTarget = getRecommendedQuantity(unit) === 0;
  const level = `${formatQuantity(unit.onHand)} of ${formatQuantity(unit.restockTarget)}`;
  return (
    <View className="min-w-24 flex-1 gap-1.5">
      <View className="flex-row flex-wrap gap-x-1">
        <Text variant="captionStrong">{level}</Text>
        <Text variant="caption" color={isAtTarget ? 'success' : 'secondaryText'}>
          {isAtTarget ? 'At target' : 'on hand'}
        </Text>
      </View>
      <Meter
        label={`Stock in ${unit.unitCode}`}
        value={unit.onHand}
        maximum={unit.restockTarget}
        tone={isAtTarget ? 'success' : 'primary'}
      />
    </View>
  );
}
