import { Screen } from '../../components';
import type { StackScreenProps } from '../../navigation/routes';
import { ProductDetail } from './ProductDetail';

export function ProductDetailScreen({ route }: StackScreenProps<'ProductDetail'>) {
  return (
    <Screen title="Product">
      <ProductDetail productId={route.params.productId} />
    </Screen>
  );
}
