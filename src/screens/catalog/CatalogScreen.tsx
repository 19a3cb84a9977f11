import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Screen, SplitView } from '../../components';
import { useIsTablet } from '../../hooks/useIsTablet';
import { ProductDetail } from './ProductDetail';
import { ProductList } from './ProductList';

export function CatalogScreen() {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const openProduct = useCallback(
    (productId: string) => {
      if (isTablet) {
        setSelectedId(productId);
      } else {
        navigation.navigate('ProductDetail', { productId });
      }
    },
    [isTablet, navigation],
  );

  return (
    <Screen title="Catalog">
      <SplitView
        list={
          <ProductList selectedProductId={isTablet ? selectedId : null} onSelect={openProduct} />
        }
        detail={selectedId && <ProductDetail key={selectedId} productId={selectedId} />}
        placeholder={{
          icon: 'package-variant-closed',
          title: 'Choose a product',
          message: 'Its price, stock and specifications appear here.',
        }}
      />
    </Screen>
  );
}
