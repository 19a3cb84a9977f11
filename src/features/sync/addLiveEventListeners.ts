import { api, type TagType } from '../../services/api';
import type { LiveEvent } from '../../services/generated';
import type { AppStartListening, AppThunk } from '../../store';
import { refreshCart } from '../cart/cartThunks';
import { syncCatalog } from '../catalog/syncCatalog';
import { refreshEnded } from '../connectivity/connectivitySlice';
import { selectRecords } from '../records/recordsSlice';
import { refreshSites } from '../sites/sitesThunks';
import { refreshSite } from './refreshSite';
import { liveEventReceived } from './syncActions';

const INVALIDATED_TAGS: Partial<Record<LiveEvent['type'], TagType[]>> = {
  'catalog.changed': ['StorageUnitHistory'],
  'order.changed': ['Order', 'SiteSummary', 'StorageUnitHistory'],
  'shipment.changed': ['Shipment', 'Order', 'SiteSummary'],
  'invoice.changed': ['Invoice', 'SiteSummary'],
  'ticket.changed': ['Ticket', 'SiteSummary'],
  'notification.created': ['Notification'],
  'notifications.read': ['Notification'],
};

function refreshSavedData(event: LiveEvent): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    switch (event.type) {
      case 'ready':
      case 'access.changed':
        return dispatch(refreshSite());
      case 'site.changed':
        return dispatch(refreshSites());
      case 'catalog.changed':
        return dispatch(syncCatalog());
      case 'cart.changed': {
        const savedRevision = selectRecords(getState()).cartRevisions[event.siteId] ?? 0;
        return event.revision > savedRevision ? dispatch(refreshCart(event.siteId)) : undefined;
      }
    }
  };
}

export function addLiveEventListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: liveEventReceived,
    async effect({ payload: event }, { dispatch }) {
      const tags = INVALIDATED_TAGS[event.type];
      if (tags) {
        dispatch(api.util.invalidateTags(tags));
      }
      await dispatch(refreshSavedData(event)).catch(() =>
        dispatch(refreshEnded({ isComplete: false })),
      );
    },
  });
}
