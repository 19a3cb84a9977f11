import type { AppStartListening } from '../../store';
import { catalogReset } from './catalogSlice';
import { syncCatalog } from './syncCatalog';

export function addCatalogListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: catalogReset,
    async effect(_action, { dispatch }) {
      // The catalog's status reports a failure.
      await Promise.allSettled([dispatch(syncCatalog())]);
    },
  });
}
