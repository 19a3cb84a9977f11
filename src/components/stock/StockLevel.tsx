import { View } from 'react-native';
import { formatQuantity } from '../../domain/formatQuantity';
import { getRecommendedQuantity } from '../../domain/storageUnit';
import type { StorageUnit } from '../../services/generated';
import { Text } from '../Text';
import { StockMeter } from './StockMeter';

export function StockLevel({ unit }: { unit: StorageUnit }) {
  const isAtTarget = getRecommendedQuantity(unit) === 0;
  const level = `${formatQuantity(unit.onHand)} of ${formatQuantity(unit.restockTarget)}`;
  return (
    <View className="min-w-24 flex-1 gap-1.5">
      <Text variant="captionStrong">
        {level}{' '}
        <Text variant="caption" color={isAtTarget ? 'success' : 'secondaryText'}>
          {isAtTarget ? 'At target' : 'on hand'}
        </Text>
      </Text>
      <StockMeter unit={unit} />
    </View>
  );
}
