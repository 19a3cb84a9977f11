import { shipmentsApi } from '../../services/shipmentsApi';
import type { AppStartListening } from '../../store';
import { liveEventReceived, siteRefreshStarted } from '../sync/syncActions';

function saveOpenShipments(siteId: string) {
  const options = { subscribe: false, forceRefetch: true };
  return shipmentsApi.endpoints.listOpenShipments.initiate(siteId, options);
}

/** Keeps the open shipments saved without a screen, so they are there when the signal is lost. */
export function addShipmentListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: siteRefreshStarted,
    async effect({ payload }, { dispatch }) {
      await dispatch(saveOpenShipments(payload.siteId));
    },
  });
  startListening({
    actionCreator: liveEventReceived,
    async effect({ payload: event }, { dispatch }) {
      if (event.type === 'shipment.changed') {
        await dispatch(saveOpenShipments(event.siteId));
      }
    },
  });
}
