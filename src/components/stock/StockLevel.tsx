import { View } from 'react-native';
import { formatQuantity } from '../../domain/formatQuantity';
import { getRecommendedQuantity } from '../../domain/storageUnit';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { StorageUnit } from '../../services/generated';
import { Text } from '../Text';
import { StockMeter } from './StockMeter';

export function StockLevel({ unit }: { unit: StorageUnit }) {
  const isAtTarget = getRecommendedQuantity(unit) === 0;
  const level = `${formatQuantity(unit.onHand)} of ${formatQuantity(unit.restockTarget)}`;
  const widthClass = useIsLargeText() ? 'w-full' : 'min-w-24 flex-1';
  return (
    <View className={`gap-1.5 ${widthClass}`}>
      <Text variant="captionStrong">
        {level}
        {isAtTarget ? ' · ' : ' '}
        <Text variant="caption" color={isAtTarget ? 'success' : 'secondaryText'}>
          {isAtTarget ? 'At target' : 'on hand'}
        </Text>
      </Text>
      <StockMeter unit={unit} />
    </View>
  );
}
