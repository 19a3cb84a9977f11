import type { OrderSummary } from '../../services/generated';
import { getUnfilteredList, ordersApi } from '../../services/ordersApi';
import type { AppStartListening, AppThunk } from '../../store';
import { selectSavedQuery } from '../records/recordsSelectors';
import { selectCurrentSiteId } from '../sites/sitesSlice';

/** The details of this many recent orders are saved without being opened. */
const SAVED_DETAIL_COUNT = 10;

const { getOrder, listOrders } = ordersApi.endpoints;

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
