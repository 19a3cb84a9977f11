import { useState } from 'react';
import { EMPTY_FILTER, type ListFilter } from '../components/FilteredList';
import { useCurrentSite } from '../features/sites/useCurrentSite';
import { useDebouncedSearch } from './useDebouncedSearch';

/** The state of a FilteredList's controls, and the query argument that follows from it. */
export function useListFilter<Status extends string>() {
  const site = useCurrentSite();
  const [filter, setFilter] = useState<ListFilter<Status>>(EMPTY_FILTER);
  const search = useDebouncedSearch(filter.search);
  const queryArgument = {
    siteId: site.id,
    status: filter.status ?? undefined,
    search,
  };
  return { filter, setFilter, queryArgument };
}
