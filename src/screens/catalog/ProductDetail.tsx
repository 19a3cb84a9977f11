import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  ActionBar,
  Banner,
  Button,
  DetailSkeleton,
  EmptyState,
  ScrollContent,
  Statistic,
} from '../../components';
import { formatCount, formatQuantity } from '../../domain/formatQuantity';
import { formatUnitPrice } from '../../domain/money';
import { useCartQuantity } from '../../features/cart/cartHooks';
import { useProduct } from '../../features/catalog/catalogHooks';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { refreshSite } from '../../features/sync/refreshSite';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOpenTab } from '../../navigation/useOpenTab';
import type { Product } from '../../services/generated/types.gen';
import { ProductFacts } from './ProductFacts';
import { ProductHeading } from './ProductHeading';
import { ProductStock } from './ProductStock';

function formatLeadTime(dayCount: number | null): string {
  if (dayCount === null) {
    return 'Not given';
  }
  return dayCount === 0 ? 'Same day' : formatCount(dayCount, 'day');
}

function ProductStatistics({ product }: { product: Product }) {
  const { currency } = useCurrentSite();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Statistic
        label="Price"
        value={formatUnitPrice(product.unitPrice, currency)}
        caption={`${currency} each`}
      />
      <Statistic label="MOQ" value={formatQuantity(product.moq)} caption="per order" />
      <Statistic
        label="Lead time"
        value={formatLeadTime(product.leadTimeDays)}
        caption={product.leadTimeDays === null ? 'by supplier' : 'from supplier'}
      />
    </View>
  );
}

function AddToCartBar({ productId }: { productId: string }) {
  const navigation = useNavigation();
  const cartQuantity = useCartQuantity(productId);
  const openAllocation = () => navigation.navigate('Allocation', { productId });
  return cartQuantity === 0 ? (
    <ActionBar>
      <Button label="Add to cart" icon="cart-plus" onPress={openAllocation} />
    </ActionBar>
  ) : (
    <ActionBar label="In cart" value={formatQuantity(cartQuantity)}>
      <Button label="Edit quantities" icon="pencil-outline" onPress={openAllocation} />
    </ActionBar>
  );
}

export function ProductDetail({ productId }: { productId: string }) {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const product = useProduct(productId);

  if (product === undefined) {
    return <DetailSkeleton />;
  }
  if (product === null) {
    return (
      <EmptyState
        icon="package-variant-remove"
        tone="neutral"
        title="Product not found"
        message="It isn't in this site's catalog. Look for a replacement."
        action={{ label: 'Browse the catalog', onPress: () => openTab('Catalog') }}
      />
    );
  }
  return (
    <>
      <ScrollContent onRefresh={() => dispatch(refreshSite())}>
        {product.deleted && (
          <Banner
            tone="warning"
            title="No longer available"
            message="This product was removed from the site's catalog."
          />
        )}
        <ProductHeading product={product} />
        <ProductStatistics product={product} />
        <ProductStock productId={productId} />
        <ProductFacts product={product} />
      </ScrollContent>
      {!product.deleted && <AddToCartBar productId={productId} />}
    </>
  );
}
