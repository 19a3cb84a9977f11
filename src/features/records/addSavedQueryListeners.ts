import { savedQueryFetched } from '../../services/saveForOffline';
import type { AppStartListening } from '../../store';
import { putSavedQuery } from '../../sync/savedQueries';
import { updateRecords } from './updateRecords';

export function addSavedQueryListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: savedQueryFetched,
    async effect({ payload: { name, arg, data } }, { dispatch }) {
      // A result that cannot be saved is still shown, and full storage has a banner of its own.
      await Promise.allSettled([
        dispatch(updateRecords(records => putSavedQuery(records, { name }, arg, data))),
      ]);
    },
  });
}
