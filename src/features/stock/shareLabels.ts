import type { GetLabelsData } from '../../services/generated';
import type { AppThunk } from '../../store';
import { requireCurrentSite } from '../sites/sitesSlice';

export function shareLabels(params: GetLabelsData['query']): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, getApiClient }) => {
    const file = await getApiClient().download({
      path: `/sites/${requireCurrentSite(getState()).id}/labels`,
      params,
      fileName: 'Bin-labels.pdf',
      mimeType: 'application/pdf',
    });
    await services.shareSheet.shareFile(file);
  };
}
