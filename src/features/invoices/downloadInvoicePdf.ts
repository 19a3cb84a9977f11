import type { InvoiceSummary } from '../../services/generated';
import type { AppThunk } from '../../store';

/** Downloads the supplier's PDF and opens the share sheet, from which it is saved or viewed. */
export function downloadInvoicePdf({ id, number }: InvoiceSummary): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, getApiClient }) => {
    const file = await getApiClient().download({
      path: `/invoices/${id}/pdf`,
      fileName: `Invoice-${number.replace(/[^\w.-]+/g, '-')}.pdf`,
      mimeType: 'application/pdf',
    });
    await services.shareSheet.shareFile(file);
  };
}
