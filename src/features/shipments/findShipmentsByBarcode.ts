import type { ParsedBarcode } from '../../domain/barcode/parseBarcode';
import { listShipmentIdentifiers, matchesBarcode } from '../../domain/receiving/matchBarcode';
import { isConnectionFailure } from '../../services/AppError';
import type { Shipment } from '../../services/generated';
import { zPageShipment } from '../../services/generated/zod.gen';
import type { AppThunk } from '../../store';
import { selectIsOffline } from '../connectivity/connectivitySlice';
import { selectCurrentSiteId } from '../sites/sitesSlice';
import { selectSavedOpenShipments } from './receiptSelectors';

/** What the server can store as a tracking number: up to 200 characters, none of them NUL. */
const IDENTIFIER_PATTERN = /^[^\0]{1,200}$/;

/** Looks among the site's saved open shipments, and asks the server only if none matches. */
export function findShipmentsByBarcode(barcode: ParsedBarcode): AppThunk<Promise<Shipment[]>> {
  return async (_dispatch, getState, { getApiClient }) => {
    const state = getState();
    const savedMatches = (selectSavedOpenShipments(state) ?? []).filter(shipment =>
      matchesBarcode(shipment, barcode),
    );
    const identifiers = listShipmentIdentifiers(barcode).filter(identifier =>
      IDENTIFIER_PATTERN.test(identifier),
    );
    if (savedMatches.length > 0 || identifiers.length === 0 || selectIsOffline(state)) {
      return savedMatches;
    }
    try {
      const { items } = await getApiClient().request({
        path: '/shipments',
        params: { siteId: selectCurrentSiteId(state), identifier: identifiers },
        schema: zPageShipment,
      });
      return items;
    } catch (error) {
      if (isConnectionFailure(error)) {
        return [];
      }
      throw error;
    }
  };
}
