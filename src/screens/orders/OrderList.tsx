import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  FilterBar,
  FilterChips,
  ListSkeleton,
  PagedList,
  QueryView,
  SearchBar,
} from '../../components';
import { ORDER_STATUSES, type DisplayedOrderStatus } from '../../domain/orderStatus';
import { useOrders } from '../../features/orders/useOrders';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useOpenTab } from '../../navigation/useOpenTab';
import { OrderRow } from './OrderRow';

type OrderFilter = DisplayedOrderStatus | 'all';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  ...Object.entries(ORDER_STATUSES).map(([value, { label }]) => ({ value, label })),
] as { value: OrderFilter; label: string }[];

function NoOrders() {
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title="No orders yet"
      message="Orders for this site appear here, from submission to delivery."
      action={{ label: 'Browse the catalog', onPress: () => openTab('Catalog') }}
    />
  );
}

interface OrderListProps {
  selectedId: string | null;
  onSelect(orderId: string): void;
}

export function OrderList({ selectedId, onSelect }: OrderListProps) {
  const [filter, setFilter] = useState<OrderFilter>('all');
  const [term, setTerm] = useState('');
  const search = useDebouncedSearch(term);
  // A new array would give new `orders`, and the list reports its end again for each new array.
  const statuses = useMemo(() => (filter === 'all' ? [] : [filter]), [filter]);
  const { orders, isLoading, isFetching, error, refetch, isLoadingMore, loadMore } = useOrders({
    statuses,
    search,
  });
  const isUnknown = orders.length === 0 && (isLoading || error !== undefined);

  function clearFilters() {
    setFilter('all');
    setTerm('');
  }

  const noMatches = (
    <EmptyState
      icon="text-search"
      tone="neutral"
      title="No matching orders"
      message="Try another order number, part or status."
      action={{ label: 'Show all orders', onPress: clearFilters }}
    />
  );
  return (
    <View className="flex-1">
      <FilterBar
        searchBar={
          <SearchBar
            label="Search orders"
            placeholder="Order number or part"
            value={term}
            onChangeText={setTerm}
          />
        }
        chips={
          <FilterChips<OrderFilter>
            label="Status"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        }
      />
      <QueryView
        query={{ currentData: isUnknown ? undefined : orders, error, isFetching, refetch }}
        skeleton={<ListSkeleton />}
      >
        {items => (
          <PagedList
            items={items}
            getKey={order => order.clientRequestId}
            renderItem={order => (
              <OrderRow
                order={order}
                isSelected={selectedId === order.id || selectedId === order.clientRequestId}
                onPress={() => onSelect(order.id)}
              />
            )}
            empty={filter === 'all' && search === '' ? <NoOrders /> : noMatches}
            onRefresh={refetch}
            onEndReached={loadMore}
            isFetching={isFetching}
            isLoadingMore={isLoadingMore}
          />
        )}
      </QueryView>
    </View>
  );
}
