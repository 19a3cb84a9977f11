import { createAction, type Dispatch } from '@reduxjs/toolkit';

interface QueryLifecycle {
  dispatch: Dispatch;
  queryFulfilled: Promise<unknown>;
  getCacheEntry(): { endpointName?: string; data?: unknown };
}

export const savedQueryFetched = createAction<{ name: string; arg: unknown; data: unknown }>(
  'api/savedQueryFetched',
);

/** An endpoint's `onQueryStarted`. It keeps each result on the device, for `useSavedQuery`. */
export async function saveForOffline(arg: unknown, lifecycle: QueryLifecycle): Promise<void> {
  try {
    await lifecycle.queryFulfilled;
  } catch {
    // The query's subscribers show the error, and the earlier result stays saved.
    return;
  }
  const { endpointName, data } = lifecycle.getCacheEntry();
  if (endpointName !== undefined) {
    lifecycle.dispatch(savedQueryFetched({ name: endpointName, arg, data }));
  }
}
