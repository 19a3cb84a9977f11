import { api, cursorPagination } from './api';
import type { Order, OrderStatus, PageOrderSummary } from './generated';
import { zOrder, zPageOrderSummary } from './generated/zod.gen';
import { saveForOffline } from './saveForOffline';

interface OrderListFilter {
  siteId: string;
  /** Empty for every status. */
  statuses: OrderStatus[];
  search: string;
}

export function getUnfilteredList(siteId: string): OrderListFilter {
  return { siteId, statuses: [], search: '' };
}

export const ordersApi = api.injectEndpoints({
  endpoints: build => ({
    listOrders: build.infiniteQuery<PageOrderSummary, OrderListFilter, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { siteId, statuses, search }, pageParam }) => ({
        path: '/orders',
        params: { siteId, status: statuses, search, cursor: pageParam },
        schema: zPageOrderSummary,
      }),
      providesTags: ['Order'],
      // Offline, a filter is applied to the saved copy of the whole list.
      onQueryStarted: (filter, lifecycle) =>
        filter.statuses.length === 0 && filter.search === ''
          ? saveForOffline(filter, lifecycle)
          : undefined,
    }),
    getOrder: build.query<Order, string>({
      query: orderId => ({ path: `/orders/${orderId}`, schema: zOrder }),
      providesTags: ['Order'],
      onQueryStarted: saveForOffline,
    }),
  }),
});
