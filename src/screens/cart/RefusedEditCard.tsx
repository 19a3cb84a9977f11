import { View } from 'react-native';
import { Banner, Button } from '../../components';
import { QuantityTile } from '../../components/QuantityTile';
import { formatQuantity } from '../../domain/formatQuantity';
import type { RefusedEdit } from '../../features/cart/cartSelectors';
import { useProduct, useStorageUnit } from '../../features/catalog/catalogHooks';
import { AllocationCard } from './AllocationCard';
import { getRefusalReason } from './describeRefusals';

interface RefusedEditCardProps {
  edit: RefusedEdit;
  onDiscard(): void;
  onRetry(): void;
}

export function RefusedEditCard({ edit, onDiscard, onRetry }: RefusedEditCardProps) {
  const product = useProduct(edit.productId);
  const unit = useStorageUnit(edit.storageUnitId);
  const { message, canRetry } = getRefusalReason(edit);
  return (
    <AllocationCard product={product} unit={unit}>
      <Banner tone="warning" message={message} />
      <View className="flex-row flex-wrap gap-2">
        <QuantityTile label="You entered" value={formatQuantity(edit.quantity)} />
        <QuantityTile label="Team's cart" value={formatQuantity(edit.storedQuantity)} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Discard"
          variant="outline"
          size="medium"
          className="grow"
          onPress={onDiscard}
        />
        {canRetry && (
          <Button
            label="Try again"
            variant="secondary"
            size="medium"
            className="grow"
            onPress={onRetry}
          />
        )}
      </View>
    </AllocationCard>
  );
}
