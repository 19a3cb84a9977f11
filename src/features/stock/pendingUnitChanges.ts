import { createSelector } from '@reduxjs/toolkit';
import type { StorageUnit } from '../../services/generated';
import type { RootState } from '../../store';
import { selectSiteEntries } from '../queue/queueSelectors';

/** This device's counts and product choices that the saved catalog does not show yet, by unit. */
type PendingUnitChanges = Record<string, Partial<Pick<StorageUnit, 'onHand' | 'productId'>>>;

// As text, so that the object below keeps its identity while other kinds of entry come and go.
const selectChangesAsJson = createSelector(
  [
    (state: RootState) => selectSiteEntries(state, 'stockCount'),
    (state: RootState) => selectSiteEntries(state, 'productAssignment'),
  ],
  (counts, assignments) => {
    const changes: PendingUnitChanges = {};
    for (const { kind, status, payload } of [...counts, ...assignments]) {
      if (status !== 'failed') {
        changes[payload.storageUnitId] = {
          ...changes[payload.storageUnitId],
          ...(kind === 'stockCount'
            ? { onHand: payload.quantity }
            : { productId: payload.productId }),
        };
      }
    }
    return JSON.stringify(changes);
  },
);

export const selectPendingUnitChanges = createSelector(
  [selectChangesAsJson],
  (json): PendingUnitChanges => JSON.parse(json),
);

export function applyPendingChanges(unit: StorageUnit, changes: PendingUnitChanges): StorageUnit {
  return unit.id in changes ? { ...unit, ...changes[unit.id] } : unit;
}
