import type { AppStartListening, RootState } from '../../store';
import { loadCatalogRows } from '../catalog/catalogLookups';
import { recordsChanged } from '../records/recordsSlice';
import { selectUser } from '../session/sessionSlice';
import { selectCartItems, selectIsCartFetched, selectServerAllocations } from './cartSelectors';
import { teammateEditsReceived, type TeammateEdit } from './teammateEditsSlice';

function findTeammateEdits(previousState: RootState, state: RootState) {
  const previous = selectServerAllocations(previousState);
  const current = selectServerAllocations(state);
  const edits: Record<string, TeammateEdit> = {};
  // The first download of a cart contains no new edits.
  if (current === previous || !selectIsCartFetched(previousState)) {
    return edits;
  }
  for (const [key, allocation] of Object.entries(current)) {
    if (allocation !== previous[key] && allocation.updatedBy !== selectUser(state)?.id) {
      edits[key] = { editorName: allocation.updatedByName ?? '', receivedAt: Date.now() };
    }
  }
  return edits;
}

export function addCartListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectCartItems(state) !== selectCartItems(previousState),
    async effect(_action, { dispatch, getState }) {
      const items = [...selectCartItems(getState()).values()].flat();
      const products = items.map(item => item.productId);
      const storageUnits = items.map(item => item.storageUnitId);
      await Promise.allSettled([dispatch(loadCatalogRows({ products, storageUnits }))]);
    },
  });

  startListening({
    actionCreator: recordsChanged,
    effect(_action, { dispatch, getState, getOriginalState }) {
      const edits = findTeammateEdits(getOriginalState(), getState());
      if (Object.keys(edits).length > 0) {
        dispatch(teammateEditsReceived(edits));
      }
    },
  });
}
