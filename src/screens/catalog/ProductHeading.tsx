import { View } from 'react-native';
import { Card, IconButton, IconSquare, Text } from '../../components';
import { getProductIcon } from '../../components/getProductIcon';
import { useServices } from '../../context/ServicesContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToast } from '../../hooks/useToast';
import type { Product } from '../../services/generated/types.gen';

export function ProductHeading({ product }: { product: Product }) {
  const { clipboard } = useServices();
  const showToast = useToast();
  const isLargeText = useIsLargeText();

  function copyPartNumber() {
    clipboard.copyText(product.partNumber);
    showToast({ message: 'Part number copied' });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconSquare icon={getProductIcon(product.name)} />}
        <View className="flex-1 gap-0.5">
          <Text variant="label">{product.manufacturer}</Text>
          <Text variant="strong" color="primary">
            {product.partNumber}
          </Text>
        </View>
        <View className="-mr-2">
          <IconButton icon="content-copy" label="Copy part number" onPress={copyPartNumber} />
        </View>
      </View>
      <Text role="heading" variant="title">
        {product.name}
      </Text>
    </Card>
  );
}
