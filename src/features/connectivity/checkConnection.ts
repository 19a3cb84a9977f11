import { zHealth } from '../../services/generated/zod.gen';
import type { AppThunk } from '../../store';

/** Makes a request whose only effect is to update the reachability and the clock offset. */
export function checkConnection(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { getApiClient }) => {
    await Promise.allSettled([getApiClient().request({ path: '/health', schema: zHealth })]);
  };
}
