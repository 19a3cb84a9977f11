import { buildOrderDocument } from '../../domain/orderDocument/buildOrderDocument';
import type { Order, Supplier } from '../../services/generated';
import type { AppThunk } from '../../store';
import { selectUser } from '../session/sessionSlice';
import { selectCurrentSite } from '../sites/sitesSlice';

/** Builds the order's PDF, or one supplier's copy of it, and opens the share sheet. */
export function exportOrderPdf(order: Order, supplier?: Supplier): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const document = buildOrderDocument({
      order,
      supplier,
      organizationName: selectUser(getState())?.organizationName ?? '',
      siteName: selectCurrentSite(getState())?.name ?? '',
    });
    await services.shareSheet.shareFile(await services.pdfRenderer.render(document));
  };
}
