import { memo } from 'react';
import { View } from 'react-native';
import { Card, IconSquare, StatusChip, Text } from '../../components';
import { getProductIcon } from '../../components/getProductIcon';
import { formatQuantity } from '../../domain/formatQuantity';
import { formatUnitPrice } from '../../domain/money';
import { useCartQuantity } from '../../features/cart/cartHooks';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Product } from '../../services/generated/types.gen';
import { HighlightedText } from './HighlightedText';

interface ProductRowProps {
  product: Product;
  term: string;
  isSelected: boolean;
  onPress(productId: string): void;
}

export const ProductRow = memo(({ product, term, isSelected, onPress }: ProductRowProps) => {
  const { currency } = useCurrentSite();
  const cartQuantity = useCartQuantity(product.id);
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 4 : 2;
  return (
    <Card isSelected={isSelected} onPress={() => onPress(product.id)} className="flex-row gap-3">
      {!isLargeText && <IconSquare icon={getProductIcon(product.name)} />}
      <View className="flex-1 gap-0.5">
        <HighlightedText
          text={product.name}
          term={term}
          variant="strong"
          numberOfLines={lineCount}
        />
        <HighlightedText
          text={`${product.partNumber} · ${product.manufacturer}`}
          term={term}
          variant="caption"
          numberOfLines={lineCount}
        />
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="number" className="max-w-full">
            {formatUnitPrice(product.unitPrice, currency)}
          </Text>
          <Text variant="caption" className="grow">
            MOQ {formatQuantity(product.moq)}
          </Text>
          {cartQuantity > 0 && (
            <StatusChip
              label={`${formatQuantity(cartQuantity)} in cart`}
              icon="cart"
              tone="success"
            />
          )}
        </View>
      </View>
    </Card>
  );
});
