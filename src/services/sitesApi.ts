import { api } from './api';
import type { PageSite, SiteSummary } from './generated';
import { zPageSite, zSiteSummary } from './generated/zod.gen';
import { saveForOffline } from './saveForOffline';

export const sitesApi = api.injectEndpoints({
  endpoints: build => ({
    listSites: build.query<PageSite, void>({
      query: () => ({ path: '/sites', schema: zPageSite }),
    }),
    getSiteSummary: build.query<SiteSummary, string>({
      query: siteId => ({ path: `/sites/${siteId}/summary`, schema: zSiteSummary }),
      providesTags: ['SiteSummary'],
      onQueryStarted: saveForOffline,
    }),
  }),
});
