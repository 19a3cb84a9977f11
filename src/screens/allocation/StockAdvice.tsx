import { Banner } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';
import type { StorageUnit } from '../../services/generated';
import { useRecommendation } from './useRecommendation';

interface StockAdviceProps {
  productId: string;
  unit: StorageUnit;
  quantity: number;
  onChange(quantity: number): void;
}

/** What the buyer should know before accepting the recommended quantity. */
export function StockAdvice({ productId, unit, quantity, onChange }: StockAdviceProps) {
  const { onOrderQuantity, reducedQuantity } = useRecommendation(productId, unit);
  const reduction = {
    label: `Use ${formatQuantity(reducedQuantity)}`,
    onPress: () => onChange(reducedQuantity),
  };
  return (
    <>
      {unit.productId !== null && unit.productId !== productId && (
        <Banner tone="warning" message="This unit is stocked with a different part." />
      )}
      {onOrderQuantity > 0 && (
        <Banner
          tone="info"
          icon="truck-fast-outline"
          message={`${formatQuantity(onOrderQuantity)} already on order`}
          action={quantity > reducedQuantity ? reduction : undefined}
        />
      )}
    </>
  );
}
