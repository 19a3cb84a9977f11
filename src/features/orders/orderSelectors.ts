import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store';
import { listOrderAllocations } from '../../sync/orderView';
import { selectSiteEntries } from '../queue/queueSelectors';
import { getEntryOrder } from './orderViews';

const selectOrderEntries = (state: RootState) => selectSiteEntries(state, 'order');

/** The current site's queued orders, and the failed ones not yet returned or dismissed; newest first. */
export const selectLocalOrders = createSelector([selectOrderEntries], entries =>
  entries
    .filter(entry => entry.status !== 'accepted')
    .map(getEntryOrder)
    .reverse(),
);

export const selectFailedOrders = createSelector([selectLocalOrders], orders =>
  orders.filter(order => order.status === 'failed'),
);

const selectQueuedQuantities = createSelector([selectOrderEntries], entries => {
  const allocations = entries
    .filter(entry => entry.status !== 'failed')
    .flatMap(entry => listOrderAllocations(entry.payload));
  const quantities = new Map<string, number>();
  for (const { productId, storageUnitId, quantity } of allocations) {
    const key = `${productId}/${storageUnitId}`;
    quantities.set(key, (quantities.get(key) ?? 0) + quantity);
  }
  return quantities;
});

/** What this device has ordered for the unit that its saved `onOrderQuantities` do not show yet. */
export function selectQueuedQuantity(state: RootState, productId: string, storageUnitId: string) {
  return selectQueuedQuantities(state).get(`${productId}/${storageUnitId}`) ?? 0;
}
