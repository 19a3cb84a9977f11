import { useState } from 'react';
import {
  Button,
  ListRow,
  ListSkeleton,
  QueryView,
  SearchBar,
  StatusChip,
  Text,
} from '../../components';
import { formatShortDate } from '../../domain/formatDate';
import { ORDER_STATUSES } from '../../domain/orderStatus';
import { useOrders } from '../../features/orders/useOrders';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';

interface OrderChoicesProps {
  selectedId?: string;
  onChoose(order: { id: string; number: string }): void;
}

export function OrderChoices({ selectedId, onChoose }: OrderChoicesProps) {
  const [search, setSearch] = useState('');
  const query = useOrders({ search: useDebouncedSearch(search) });
  // An order without a number has not reached the server, so a ticket cannot name it.
  const orders = query.orders.flatMap(({ number, ...order }) =>
    number === null ? [] : [{ ...order, number }],
  );
  const hasResult = orders.length > 0 || !(query.isLoading || query.error);

  return (
    <>
      <SearchBar
        label="Search orders"
        placeholder="Order number or part"
        value={search}
        onChangeText={setSearch}
      />
      <QueryView
        query={{ ...query, data: hasResult ? orders : undefined }}
        skeleton={<ListSkeleton />}
      >
        {choices =>
          choices.length === 0 ? (
            <Text color="secondaryText" className="py-8 text-center">
              {search ? 'No orders match this search.' : 'This site has no orders yet.'}
            </Text>
          ) : (
            choices.map(({ id, number, status, createdAt, firstLineName }) => (
              <ListRow
                key={id}
                title={number}
                subtitle={[formatShortDate(createdAt), firstLineName].filter(Boolean).join(' · ')}
                trailing={<StatusChip {...ORDER_STATUSES[status]} />}
                isSelected={id === selectedId}
                onPress={() => onChoose({ id, number })}
              />
            ))
          )
        }
      </QueryView>
      {query.hasMore && (
        <Button label="Show older orders" variant="text" size="medium" onPress={query.loadMore} />
      )}
    </>
  );
}
