import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store';
import { applyPendingChanges, selectPendingUnitChanges } from '../stock/pendingUnitChanges';
import { selectCatalog } from './catalogSlice';

/** The loaded units, with the counts and product choices that this device has queued. */
export const selectLoadedStorageUnits = createSelector(
  [(state: RootState) => selectCatalog(state).storageUnits, selectPendingUnitChanges],
  (savedUnits, changes) => {
    const units = { ...savedUnits };
    for (const id of Object.keys(changes)) {
      const unit = savedUnits[id];
      if (unit) {
        units[id] = applyPendingChanges(unit, changes);
      }
    }
    return units;
  },
);
