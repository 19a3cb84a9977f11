import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SectionTitle } from '../../components';
import { useCartLineCount } from '../../features/cart/cartHooks';
import { useProductCount } from '../../features/catalog/catalogHooks';
import { useCatalogStatus } from '../../features/catalog/useCatalogStatus';
import { useInboundSummary } from '../../features/shipments/useInboundSummary';
import { useSiteSummary } from '../../features/sites/useSiteSummary';
import { useOpenTab } from '../../navigation/useOpenTab';
import { HomeTile } from './HomeTile';

export function HomeTiles() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { data: summary } = useSiteSummary();
  const { syncedAt } = useCatalogStatus();
  const { data: savedProductCount } = useProductCount();
  // Before the first sync ends, the saved products are only a part of the catalog.
  const productCount = syncedAt === null ? undefined : savedProductCount;
  const { inboundCount } = useInboundSummary();
  const cartLineCount = useCartLineCount();
  return (
    <>
      <SectionTitle title="At this site" />
      <View className="flex-row flex-wrap gap-3">
        <HomeTile
          label="Catalog"
          icon="view-grid-outline"
          tone="primary"
          count={productCount}
          caption={productCount === 1 ? 'product' : 'products'}
          onPress={() => openTab('Catalog')}
        />
        <HomeTile
          label="Cart"
          icon="cart-outline"
          tone="success"
          count={cartLineCount}
          caption="to order"
          onPress={() => openTab('Cart')}
        />
        <HomeTile
          label="Orders"
          icon="clipboard-text-outline"
          tone="info"
          count={summary?.openOrderCount}
          caption="in progress"
          onPress={() => openTab('Orders')}
        />
        <HomeTile
          label="Shipments"
          icon="truck-outline"
          tone="warning"
          count={inboundCount}
          caption="to receive"
          onPress={() => openTab('Shipments')}
        />
        <HomeTile
          label="Invoices"
          icon="receipt-text-outline"
          tone="neutral"
          count={summary?.openInvoiceCount}
          caption="unpaid"
          onPress={() => navigation.navigate('Invoices')}
        />
        <HomeTile
          label="Support"
          icon="lifebuoy"
          tone="primary"
          count={summary?.openTicketCount}
          caption="open"
          onPress={() => navigation.navigate('Support')}
        />
      </View>
    </>
  );
}
