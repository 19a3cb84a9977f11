import { createNextState } from '@reduxjs/toolkit';
import { api } from '../../services/api';
import type { Order, PageOrderSummary } from '../../services/generated';
import { zOrderSummary } from '../../services/generated/zod.gen';
import { getUnfilteredList, ordersApi } from '../../services/ordersApi';
import type { AppThunk } from '../../store';
import { putSavedQuery } from '../../sync/savedQueries';
import { selectSavedQuery } from '../records/recordsSelectors';
import { getAccount } from '../session/account';
import { orderStored } from './storedOrderIdsSlice';

const { getOrder, listOrders } = ordersApi.endpoints;

/** Lists an order that the server has just stored, in case the signal is lost before the refetch. */
export function saveStoredOrder(order: Order): AppThunk<Promise<void>> {
  const filter = getUnfilteredList(order.siteId);

  function insertOrder({ pages }: { pages: PageOrderSummary[] }) {
    if (!pages.some(page => page.items.some(item => item.id === order.id))) {
      pages[0]?.items.unshift(zOrderSummary.parse(order));
    }
  }

  return async (dispatch, getState) => {
    await dispatch(getAccount()).recordStore.update(records => {
      const savedList = selectSavedQuery(getState(), listOrders, filter) ?? {
        pages: [{ items: [], nextCursor: null }],
        pageParams: [null],
      };
      putSavedQuery(records, listOrders, filter, createNextState(savedList, insertOrder));
      putSavedQuery(records, getOrder, order.id, order);
    });
    dispatch(orderStored(order));
    dispatch(ordersApi.util.updateQueryData('listOrders', filter, insertOrder));
    dispatch(api.util.invalidateTags(['Order', 'SiteSummary', 'Notification']));
  };
}
