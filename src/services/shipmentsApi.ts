import { OPEN_SHIPMENT_STATUSES } from '../domain/shipmentStatus';
import { api, cursorPagination, getExtra, runQuery } from './api';
import type { ApiClient } from './createApiClient';
import type { PageShipment, Shipment } from './generated';
import { zPageShipment, zShipment } from './generated/zod.gen';
import { saveForOffline } from './saveForOffline';

const PAGE_SIZE = 25;

async function fetchOpenShipments(client: ApiClient, siteId: string): Promise<Shipment[]> {
  const shipments: Shipment[] = [];
  let cursor: string | null = null;
  do {
    const page: PageShipment = await client.request({
      path: '/shipments',
      params: { siteId, status: OPEN_SHIPMENT_STATUSES, cursor },
      schema: zPageShipment,
    });
    shipments.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return shipments;
}

export const shipmentsApi = api.injectEndpoints({
  endpoints: build => ({
    /** Every page, because any of these may have to be received offline. */
    listOpenShipments: build.query<Shipment[], string>({
      queryFn: (siteId, queryApi) =>
        runQuery(() => fetchOpenShipments(getExtra(queryApi).getApiClient(), siteId)),
      providesTags: ['Shipment'],
      onQueryStarted: saveForOffline,
    }),
    listReceivedShipments: build.infiniteQuery<PageShipment, string, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: siteId, pageParam }) => ({
        path: '/shipments',
        params: { siteId, status: 'received', limit: PAGE_SIZE, cursor: pageParam },
        schema: zPageShipment,
      }),
      providesTags: ['Shipment'],
    }),
    searchShipments: build.infiniteQuery<
      PageShipment,
      { siteId: string; search: string },
      string | null
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        path: '/shipments',
        params: { ...queryArg, limit: PAGE_SIZE, cursor: pageParam },
        schema: zPageShipment,
      }),
      providesTags: ['Shipment'],
    }),
    getShipment: build.query<Shipment, string>({
      query: shipmentId => ({ path: `/shipments/${shipmentId}`, schema: zShipment }),
      providesTags: ['Shipment'],
      onQueryStarted: saveForOffline,
    }),
    reverseReceipt: build.mutation<Shipment, string>({
      query: receiptId => ({
        path: `/receipts/${receiptId}/reverse`,
        method: 'POST',
        schema: zShipment,
      }),
      invalidatesTags: ['Shipment', 'Order'],
    }),
  }),
});
