import { MAXIMUM_QUANTITY } from '../../domain/cartRules';
import { zCart } from '../../services/generated/zod.gen';
import type { AppThunk } from '../../store';
import { applyCartEdits, applyResolutions, type AllocationEdit } from '../../sync/cartEdits';
import { discardOutdatedRecords } from '../../sync/discardOutdatedRecords';
import { mergeCart } from '../../sync/serverCart';
import { updateRecords } from '../records/updateRecords';
import { getAccount } from '../session/account';
import { requireCurrentSite, requireSite } from '../sites/sitesSlice';
import type { CartConflict } from './cartSelectors';

interface ConflictResolution {
  conflict: CartConflict;
  quantity: number;
}

function requireValidQuantity({ quantity }: { quantity: number }) {
  if (!Number.isInteger(quantity) || quantity < 0 || quantity > MAXIMUM_QUANTITY) {
    throw new RangeError(
      `quantity must be an integer from 0 to ${MAXIMUM_QUANTITY}, got ${quantity}`,
    );
  }
}

/** Resolves once the edits are saved on the device. `siteId` defaults to the current site. */
export function editCart(
  edits: readonly AllocationEdit[],
  siteId?: string,
): AppThunk<Promise<void>> {
  return updateRecords((records, scope) => {
    edits.forEach(requireValidQuantity);
    applyCartEdits(records, scope, edits);
  }, siteId);
}

export function resolveConflicts(
  resolutions: readonly ConflictResolution[],
): AppThunk<Promise<void>> {
  return updateRecords((records, { siteId }) => {
    resolutions.forEach(requireValidQuantity);
    applyResolutions(
      records,
      siteId,
      resolutions.map(({ conflict, quantity }) => ({ theirs: conflict.theirs, quantity })),
    );
  });
}

/** Fetches what changed in the server's cart. `siteId` defaults to the current site. */
export function refreshCart(siteId?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getApiClient }) => {
    const { recordStore, runCoalesced } = dispatch(getAccount());
    const cartSiteId = siteId ?? requireCurrentSite(getState()).id;
    const client = getApiClient();
    await runCoalesced(`cart/${cartSiteId}`, async () => {
      const site = requireSite(getState(), cartSiteId);
      await recordStore.update(records => discardOutdatedRecords(records, site));
      const sinceRevision = recordStore.getRecords().cartRevisions[cartSiteId];
      const cart = await client.request({
        path: `/sites/${cartSiteId}/cart`,
        params: { sinceRevision },
        schema: zCart,
      });
      await recordStore.update(records => mergeCart(records, cartSiteId, cart, sinceRevision));
    });
  };
}
