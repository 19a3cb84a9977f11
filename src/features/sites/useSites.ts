import { useAppSelector } from '../../hooks/useAppSelector';
import { sitesApi } from '../../services/sitesApi';
import { selectSites } from './sitesSlice';

/** Returns the saved sites at once, and refreshes them. */
export function useSites() {
  const sites = useAppSelector(selectSites);
  const { isFetching, error, refetch } = sitesApi.useListSitesQuery();
  return { sites, isLoading: isFetching && sites.length === 0, isFetching, error, refetch };
}
