import { createNextState } from '@reduxjs/toolkit';
import { api } from '../../services/api';
import type { Order, OrderSummary, PageOrderSummary } from '../../services/generated';
import { zOrderSummary } from '../../services/generated/zod.gen';
import { getUnfilteredList, ordersApi } from '../../services/ordersApi';
import type { AppStartListening, AppThunk } from '../../store';
import { putSavedQuery } from '../../sync/savedQueries';
import { selectSavedQuery } from '../records/recordsSelectors';
import { getAccount } from '../session/account';
import { selectCurrentSiteId } from '../sites/sitesSlice';
import { orderStored } from './storedOrderIdsSlice';

/** The details of this many recent orders are saved without being opened. */
const SAVED_DETAIL_COUNT = 10;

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

function saveOrderDetails(orders: OrderSummary[]): AppThunk {
  return (dispatch, getState) => {
    for (const { id, status } of orders) {
      if (selectSavedQuery(getState(), getOrder, id)?.status !== status) {
        void dispatch(getOrder.initiate(id, { subscribe: false, forceRefetch: true }));
      }
    }
  };
}

export function addOrderListeners(startListening: AppStartListening): void {
  startListening({
    matcher: listOrders.matchFulfilled,
    effect(_action, { dispatch, getState }) {
      const filter = getUnfilteredList(selectCurrentSiteId(getState()) ?? '');
      const orders = listOrders.select(filter)(getState()).data?.pages[0]?.items ?? [];
      dispatch(saveOrderDetails(orders.slice(0, SAVED_DETAIL_COUNT)));
    },
  });
}
