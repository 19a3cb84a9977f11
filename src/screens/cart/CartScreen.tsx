import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  Banner,
  EmptyState,
  ListSkeleton,
  PagedList,
  Screen,
  ScrollContent,
} from '../../components';
import { INITIAL_VISIBLE_COUNT } from '../../components/ShowMoreButton';
import { formatCount } from '../../domain/formatQuantity';
import {
  useCartConflicts,
  useCartProductIds,
  useIsCartLoading,
  useRefusedEdits,
} from '../../features/cart/cartHooks';
import { refreshSite } from '../../features/sync/refreshSite';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { TabParameters } from '../../navigation/routes';
import { useOpenTab } from '../../navigation/useOpenTab';
import { CARD_GAP } from '../../theme/tokens';
import { CartLineCard } from './CartLineCard';
import { CartSubmitBar } from './CartSubmitBar';
import { CartSummary } from './CartSummary';
import { describeRefusals } from './describeRefusals';
import { LeftOutCard } from './LeftOutCard';

function ConflictBanner() {
  const navigation = useNavigation();
  const conflictCount = useCartConflicts().length;
  if (conflictCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="call-split"
      title={formatCount(conflictCount, 'conflict')}
      message="A teammate changed what you also changed."
      action={{ label: 'Resolve', onPress: () => navigation.navigate('ConflictResolver') }}
    />
  );
}

function RefusalBanner() {
  const navigation = useNavigation();
  const edits = useRefusedEdits();
  if (edits.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      title={`${formatCount(edits.length, 'change')} not saved`}
      message={describeRefusals(edits)}
      action={{ label: 'Review', onPress: () => navigation.navigate('RefusedEdits') }}
    />
  );
}

interface CartContentProps {
  header: ReactNode;
  onRefresh(): unknown;
}

function EmptyCart({ header, onRefresh }: CartContentProps) {
  const openTab = useOpenTab();
  return (
    <ScrollContent onRefresh={onRefresh}>
      {header}
      <EmptyState
        icon="cart-outline"
        title="The cart is empty"
        message="Parts that you or your teammates add for this site appear here."
        action={{ label: 'Browse the catalog', onPress: () => openTab('Catalog') }}
      />
    </ScrollContent>
  );
}

function CartLines({ productIds, header, onRefresh }: CartContentProps & { productIds: string[] }) {
  const isTablet = useIsTablet();
  const isShortWindow = useIsShortWindow();
  const hasSidePane = isTablet || isShortWindow;
  const listRef = useRef<FlashListRef<string>>(null);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const [visibleCounts, setVisibleCounts] = useState<Record<string, number>>({});
  // The memoized cards need a stable handler.
  const changeVisibleCount = useCallback(
    (productId: string, count: number) =>
      setVisibleCounts(counts => ({ ...counts, [productId]: count })),
    [],
  );

  function showLine(productId: string) {
    setHighlightedId(productId);
    const index = productIds.indexOf(productId);
    void listRef.current?.scrollToIndex({ index, viewOffset: -CARD_GAP, animated: true });
  }

  return (
    <View className={`flex-1 ${hasSidePane ? 'flex-row' : ''}`}>
      <View className="flex-1">
        <PagedList
          ref={listRef}
          items={productIds}
          getKey={productId => productId}
          renderItem={productId => (
            <CartLineCard
              productId={productId}
              isHighlighted={productId === highlightedId}
              visibleCount={visibleCounts[productId] ?? INITIAL_VISIBLE_COUNT}
              onVisibleCountChange={changeVisibleCount}
            />
          )}
          header={header}
          footer={hasSidePane ? undefined : <CartSummary />}
          onRefresh={onRefresh}
          hasInputs
        />
      </View>
      <View className={hasSidePane ? 'w-[42%] max-w-[400px] border-l border-card-border' : ''}>
        {hasSidePane && (
          <ScrollContent>
            <CartSummary />
          </ScrollContent>
        )}
        <CartSubmitBar hasSubtotal={!hasSidePane} onShowLine={showLine} />
      </View>
    </View>
  );
}

export function CartScreen({ navigation, route }: BottomTabScreenProps<TabParameters, 'Cart'>) {
  const dispatch = useAppDispatch();
  const productIds = useCartProductIds();
  const isLoading = useIsCartLoading();
  const refreshCart = () => dispatch(refreshSite());
  const leftOutItems = route.params?.leftOutItems ?? [];
  const header = (
    <>
      <ConflictBanner />
      <RefusalBanner />
      {leftOutItems.length > 0 && (
        <LeftOutCard
          items={leftOutItems}
          onDismiss={() => navigation.setParams({ leftOutItems: [] })}
        />
      )}
    </>
  );

  function renderContent() {
    if (isLoading) {
      return <ListSkeleton />;
    }
    return productIds.length === 0 ? (
      <EmptyCart header={header} onRefresh={refreshCart} />
    ) : (
      // The key returns a scrolled list to its header when items are left out.
      <CartLines
        key={leftOutItems.length}
        productIds={productIds}
        header={header}
        onRefresh={refreshCart}
      />
    );
  }

  return <Screen title="Cart">{renderContent()}</Screen>;
}
