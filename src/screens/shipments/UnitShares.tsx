import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';
import { distributeQuantity } from '../../domain/receiving/lineRules';
import { formatUnitArea } from '../../domain/storageUnit';
import type { ShipmentAllocation } from '../../services/generated';

interface UnitSharesProps {
  allocations: ShipmentAllocation[];
  /** The pieces to put away. With none, the units are listed without quantities. */
  quantity?: number;
}

/** Where a line's pieces go. */
export function UnitShares({ allocations, quantity = 0 }: UnitSharesProps) {
  const shares = distributeQuantity(quantity, allocations).filter(
    share => quantity === 0 || share.quantity > 0,
  );
  return (
    <View className="gap-1">
      {shares.map(share => (
        <View key={share.allocation.id} className="flex-row items-start gap-1.5">
          <Icon name="map-marker-outline" size={16} isInline />
          <Text variant="caption" className="flex-1">
            <Text variant="captionStrong">
              {quantity > 0 && `Put ${formatQuantity(share.quantity)} in `}
              {share.allocation.unitCode}
            </Text>
            {` · ${formatUnitArea(share.allocation)}`}
          </Text>
        </View>
      ))}
    </View>
  );
}
