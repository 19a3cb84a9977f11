import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Divider, IconButton, ShowMoreButton, Text } from '../../components';
import { ProductHeading } from '../../components/cart/ProductHeading';
import {
  calculateCartLineAmount,
  isAvailable,
  sumQuantities,
  validateCartLine,
} from '../../domain/cartRules';
import { getProductName } from '../../domain/catalogNames';
import { formatQuantity } from '../../domain/formatQuantity';
import { formatMoney } from '../../domain/money';
import { useCartLine } from '../../features/cart/cartHooks';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useCartEditing } from '../../hooks/useCartEditing';
import { CartAllocationRow } from './CartAllocationRow';
import { CartLineFix } from './CartLineFix';

interface CartLineCardProps {
  productId: string;
  isHighlighted: boolean;
  /** How many allocations to render. The list keeps this, because it recycles its cards. */
  visibleCount: number;
  onVisibleCountChange(productId: string, visibleCount: number): void;
}

/** Subscribes to its own line, so an edit renders this card and no other. */
export const CartLineCard = memo((props: CartLineCardProps) => {
  const { productId, isHighlighted, visibleCount, onVisibleCountChange } = props;
  const navigation = useNavigation();
  const { currency } = useCurrentSite();
  const { applyEditsWithUndo } = useCartEditing();
  const line = useCartLine(productId);
  const [focusedUnitId, setFocusedUnitId] = useState<string | null>(null);
  if (!line) {
    return null;
  }

  const { product, allocations } = line;
  const name = getProductName(product);
  const problem = validateCartLine(line);
  // A teammate's new unit can move the focused row past the limit, with its typed quantity unsaved.
  const visibleAllocations = allocations.filter(
    ({ storageUnitId }, index) => index < visibleCount || storageUnitId === focusedUnitId,
  );

  function removeLine() {
    const edits = allocations.map(({ storageUnitId, quantity }) => ({
      productId,
      storageUnitId,
      quantity: 0,
      seenQuantity: quantity,
    }));
    return applyEditsWithUndo(edits, `Removed ${name}`);
  }

  return (
    <Card aria-label={name} hasPadding={false} isSelected={isHighlighted && problem !== null}>
      <View className="flex-row items-start gap-1 pb-1 pl-4 pr-1 pt-1">
        <View className="flex-1 pb-1 pt-3">
          <ProductHeading product={product} />
        </View>
        <IconButton icon="trash-can-outline" label={`Remove ${name}`} onPress={removeLine} />
      </View>
      {problem && (
        <View className="px-4 pb-2 pt-1">
          <CartLineFix key={productId} line={line} problem={problem} onRemoveLine={removeLine} />
        </View>
      )}
      {visibleAllocations.map(allocation => (
        // The list recycles cards; the key keeps typed text from moving to another product.
        <CartAllocationRow
          key={`${productId} ${allocation.storageUnitId}`}
          line={line}
          allocation={allocation}
          onFocusChange={isFocused => setFocusedUnitId(isFocused ? allocation.storageUnitId : null)}
        />
      ))}
      <ShowMoreButton
        itemName="units"
        hiddenCount={allocations.length - visibleAllocations.length}
        visibleCount={visibleCount}
        className="mx-4 my-2"
        onChange={count => onVisibleCountChange(productId, count)}
      />
      <View className="px-4 pt-2">{isAvailable(product) && <Divider />}</View>
      {isAvailable(product) && (
        <View className="flex-row flex-wrap items-center justify-between pr-4">
          <Button
            label="Add unit"
            aria-label={`Add unit for ${name}`}
            icon="plus"
            variant="text"
            size="medium"
            onPress={() => navigation.navigate('Allocation', { productId })}
          />
          <View className="grow flex-row flex-wrap items-baseline justify-end gap-x-2 py-2 pl-4">
            <Text variant="caption">Qty {formatQuantity(sumQuantities(allocations))}</Text>
            <Text variant="number">
              {formatMoney(calculateCartLineAmount(line, currency), currency)}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
});
