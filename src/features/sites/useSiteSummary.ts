import { sitesApi } from '../../services/sitesApi';
import { useSavedQuery } from '../records/useSavedQuery';
import { useCurrentSite } from './useCurrentSite';

export function useSiteSummary() {
  const { id } = useCurrentSite();
  return useSavedQuery(sitesApi.useGetSiteSummaryQuery(id), sitesApi.endpoints.getSiteSummary, id);
}
