import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Services } from '../platform/services';
import { toFailure, type Failure } from './AppError';
import type { ApiClient, ApiRequest } from './createApiClient';

export const TAG_TYPES = [
  'SiteSummary',
  'Order',
  'Shipment',
  'Invoice',
  'Ticket',
  'Notification',
  'StorageUnitHistory',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

/** The part of the thunks' extra argument that endpoints use. */
export interface ApiExtra {
  services: Services;
  getApiClient(): ApiClient;
}

export function getExtra({ extra }: Pick<BaseQueryApi, 'extra'>): ApiExtra {
  return extra as ApiExtra;
}

/** Adapts a function that throws to the result that a `queryFn` returns. */
export async function runQuery<Result>(
  load: () => Promise<Result>,
): Promise<{ data: Result } | { error: Failure }> {
  try {
    return { data: await load() };
  } catch (error) {
    return { error: toFailure(error) };
  }
}

// RTK Query needs `data` to be defined, so an empty response becomes null.
const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = (request, queryApi) =>
  runQuery(async () => (await getExtra(queryApi).getApiClient().request(request)) ?? null);

/** The `infiniteQueryOptions` of a list that returns `{items, nextCursor}`. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};

/** Each area injects its endpoints in its own `<area>Api.ts`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
