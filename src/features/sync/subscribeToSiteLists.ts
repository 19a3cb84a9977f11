import type { Unsubscribe } from '../../platform/subscription';
import { getUnfilteredList, ordersApi } from '../../services/ordersApi';
import { shipmentsApi } from '../../services/shipmentsApi';
import type { AppThunk } from '../../store';
import { selectCurrentSiteId } from '../sites/sitesSlice';

/** Keeps the saved orders and open shipments current without a screen, for when the signal is lost. */
export function subscribeToSiteLists(): AppThunk<Unsubscribe> {
  return (dispatch, getState) => {
    const siteId = selectCurrentSiteId(getState());
    if (siteId === null) {
      return () => {};
    }
    const queries = [
      dispatch(ordersApi.endpoints.listOrders.initiate(getUnfilteredList(siteId))),
      dispatch(shipmentsApi.endpoints.listOpenShipments.initiate(siteId)),
    ];
    return () => queries.forEach(query => query.unsubscribe());
  };
}
