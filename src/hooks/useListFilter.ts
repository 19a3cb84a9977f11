import { useState } from 'react';
import { EMPTY_FILTER, type ListFilter } from '../components/FilteredList';
import { useCurrentSite } from '../features/sites/useCurrentSite';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 250;
const MAXIMUM_SEARCH_LENGTH = 200;

/** The state of a FilteredList's controls, and the query argument that follows from it. */
export function useListFilter<Status extends string>() {
  const site = useCurrentSite();
  const [filter, setFilter] = useState<ListFilter<Status>>(EMPTY_FILTER);
  const search = useDebouncedValue(filter.search, SEARCH_DELAY_MS);
  const queryArgument = {
    siteId: site.id,
    status: filter.status ?? undefined,
    search: search.trim().slice(0, MAXIMUM_SEARCH_LENGTH),
  };
  return { filter, setFilter, queryArgument };
}
