import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Screen, SplitView } from '../../components';
import { useSplitSelection } from '../../hooks/useSplitSelection';
import { ProductDetail } from './ProductDetail';
import { ProductList } from './ProductList';

export function CatalogScreen() {
  const navigation = useNavigation();
  // The memoized rows need a stable handler.
  const openProductScreen = useCallback(
    (productId: string) => navigation.navigate('ProductDetail', { productId }),
    [navigation],
  );
  const { selectedId, onSelect } = useSplitSelection(openProductScreen);

  return (
    <Screen title="Catalog">
      <SplitView
        list={<ProductList selectedProductId={selectedId} onSelect={onSelect} />}
        detail={selectedId && <ProductDetail key={selectedId} productId={selectedId} />}
        placeholder={{
          icon: 'package-variant-closed',
          title: 'No product selected',
          message: 'Choose a product to see its price, stock and specifications.',
        }}
      />
    </Screen>
  );
}
