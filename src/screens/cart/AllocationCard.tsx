import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card, Text } from '../../components';
import { getProductName, getUnitCode } from '../../domain/catalogNames';
import { formatUnitLocation } from '../../domain/storageUnit';
import type { Product, StorageUnit } from '../../services/generated';

/** A catalog row is undefined while it loads, and null if the catalog does not have it. */
interface AllocationCardProps extends PropsWithChildren {
  product: Product | null | undefined;
  unit: StorageUnit | null | undefined;
}

export function formatAllocationName(
  product: AllocationCardProps['product'],
  unit: AllocationCardProps['unit'],
): string {
  return `${getProductName(product)} in ${getUnitCode(unit)}`;
}

/** A card about one product in one storage unit. */
export function AllocationCard({ product, unit, children }: AllocationCardProps) {
  return (
    <Card aria-label={formatAllocationName(product, unit)} className="gap-3">
      <View className="gap-0.5">
        <Text variant="strong">{product === undefined ? '' : getProductName(product)}</Text>
        {unit && <Text variant="caption">{formatUnitLocation(unit)}</Text>}
      </View>
      {children}
    </Card>
  );
}
