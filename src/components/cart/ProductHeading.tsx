import { View } from 'react-native';
import { getProductName } from '../../domain/catalogNames';
import { formatUnitPrice } from '../../domain/money';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Product } from '../../services/generated';
import { getProductIcon } from '../getProductIcon';
import { IconSquare } from '../IconSquare';
import { Text } from '../Text';

export function ProductHeading({ product }: { product: Product | null }) {
  const { currency } = useCurrentSite();
  const isLargeText = useIsLargeText();
  const name = getProductName(product);
  return (
    <View className="flex-row gap-3">
      {!isLargeText && <IconSquare icon={getProductIcon(name)} />}
      <View accessible className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={3}>
          {name}
        </Text>
        {product && (
          <Text variant="caption">
            {product.partNumber} · {formatUnitPrice(product.unitPrice, currency)}&nbsp;each
          </Text>
        )}
      </View>
    </View>
  );
}
