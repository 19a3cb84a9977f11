import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FilterBar } from './FilterBar';
import { FilterChips } from './FilterChips';
import { PagedList } from './PagedList';
import { QueryView } from './QueryView';
import { SearchBar } from './SearchBar';
import { ListSkeleton } from './Skeleton';

export interface ListFilter<Status> {
  /** Null matches every status. */
  status: Status | null;
  search: string;
}

export const EMPTY_FILTER = { status: null, search: '' };

/** The result of an RTK Query infinite query over `{items, nextCursor}` pages. */
interface PagedQuery<Item> {
  currentData?: { pages: { items: Item[] }[] };
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  refetch(): unknown;
  fetchNextPage(): unknown;
}

interface FilteredListProps<Item, Status extends string> {
  /** Plural and in lower case, such as "invoices". */
  itemName: string;
  searchPlaceholder: string;
  statuses: Record<Status, { label: string }>;
  filter: ListFilter<Status>;
  onFilterChange(filter: ListFilter<Status>): void;
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  /** Shown when there are no items even without a filter. */
  emptyState: EmptyStateProps;
}

/** A paged server list under a search bar and status chips. */
export function FilteredList<Item extends { id: string }, Status extends string>({
  itemName,
  searchPlaceholder,
  statuses,
  filter,
  onFilterChange,
  query,
  renderItem,
  emptyState,
}: FilteredListProps<Item, Status>) {
  const statusOptions = (Object.keys(statuses) as Status[]).map(value => ({
    value,
    label: statuses[value].label,
  }));
  const isFiltered = filter.status !== null || filter.search !== '';
  const noMatchState: EmptyStateProps = {
    icon: 'magnify',
    tone: 'neutral',
    title: `No matching ${itemName}`,
    message: 'Try other words, or another status.',
    action: { label: `Show all ${itemName}`, onPress: () => onFilterChange(EMPTY_FILTER) },
  };

  return (
    <View className="flex-1">
      <FilterBar
        searchBar={
          <SearchBar
            label={`Search ${itemName}`}
            placeholder={searchPlaceholder}
            value={filter.search}
            onChangeText={search => onFilterChange({ ...filter, search })}
          />
        }
        chips={
          <FilterChips<Status | null>
            label="Status"
            options={[{ value: null, label: 'All' }, ...statusOptions]}
            value={filter.status}
            onChange={status => onFilterChange({ ...filter, status })}
          />
        }
      />
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {({ pages }) => (
          <PagedList
            items={pages.flatMap(page => page.items)}
            getKey={item => item.id}
            renderItem={renderItem}
            empty={<EmptyState {...(isFiltered ? noMatchState : emptyState)} />}
            onRefresh={query.refetch}
            onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
            isFetching={query.isFetching}
            isLoadingMore={query.isFetchingNextPage}
          />
        )}
      </QueryView>
    </View>
  );
}
