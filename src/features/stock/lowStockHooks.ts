import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { countLowUnits, listLowUnits } from '../../database/lowStockQueries';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Database } from '../../platform/database';
import { useCatalogQuery } from '../catalog/useCatalogQuery';
import { applyPendingChanges, selectPendingUnitChanges } from './pendingUnitChanges';

const selectCountedLevels = createSelector([selectPendingUnitChanges], changes =>
  JSON.stringify(
    Object.fromEntries(Object.entries(changes).map(([id, { onHand }]) => [id, onHand])),
  ),
);

export function useLowUnits() {
  const changes = useAppSelector(selectPendingUnitChanges);
  const countedLevels = useAppSelector(selectCountedLevels);
  const read = useCallback(
    async (database: Database) => {
      const units = await listLowUnits(database, countedLevels);
      return units.map(unit => applyPendingChanges(unit, changes));
    },
    [changes, countedLevels],
  );
  return useCatalogQuery('storageUnits', read);
}

export function useLowUnitCount(): number | undefined {
  const countedLevels = useAppSelector(selectCountedLevels);
  const read = useCallback(
    (database: Database) => countLowUnits(database, countedLevels),
    [countedLevels],
  );
  return useCatalogQuery('storageUnits', read).data;
}
