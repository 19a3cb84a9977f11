import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';
import {
  countLowUnits,
  listLowModules,
  listLowUnits,
  type LowModule,
} from '../../database/lowStockQueries';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Database } from '../../platform/database';
import type { StorageUnit } from '../../services/generated';
import { loadCatalogRows } from '../catalog/catalogLookups';
import { readCatalog } from '../catalog/readCatalog';
import { useCatalogQuery } from '../catalog/useCatalogQuery';
import { applyPendingChanges, selectPendingUnitChanges } from './pendingUnitChanges';

const PAGE_SIZE = 50;

export interface LowStock {
  /** Every building that has a unit below target. */
  buildings: string[];
  /** The other fields describe this building, or the whole site if it is null. */
  building: string | null;
  modules: LowModule[];
  unitCount: number;
  /** The units of the modules that have been loaded so far. */
  units: StorageUnit[];
}

const selectCountedLevels = createSelector([selectPendingUnitChanges], changes =>
  JSON.stringify(
    Object.fromEntries(Object.entries(changes).map(([id, { onHand }]) => [id, onHand])),
  ),
);

/** A page ends with a whole module, because a module's units are sorted together. */
function takeModules(modules: LowModule[], minimumUnitCount: number): LowModule[] {
  let unitCount = 0;
  for (const [index, module] of modules.entries()) {
    unitCount += module.unitCount;
    if (unitCount >= minimumUnitCount) {
      return modules.slice(0, index + 1);
    }
  }
  return modules;
}

/** Reads the units below target page by page, because a large site has thousands. */
export function useLowStock() {
  const dispatch = useAppDispatch();
  const changes = useAppSelector(selectPendingUnitChanges);
  const countedLevels = useAppSelector(selectCountedLevels);
  const [chosenBuilding, setChosenBuilding] = useState<string | null>(null);
  const [minimumUnitCount, setMinimumUnitCount] = useState(PAGE_SIZE);

  const readUnits = useCallback(
    async (database: Database, modules: LowModule[]) => {
      const savedUnits = await listLowUnits(database, countedLevels, modules);
      const units = savedUnits.map(unit => applyPendingChanges(unit, changes));
      // Otherwise each row would read its own product, and render a second time.
      await dispatch(loadCatalogRows({ products: units.flatMap(unit => unit.productId ?? []) }));
      return units;
    },
    [changes, countedLevels, dispatch],
  );
  const read = useCallback(
    async (database: Database): Promise<LowStock> => {
      const siteModules = await listLowModules(database, countedLevels);
      const buildings = [...new Set(siteModules.map(module => module.building))];
      // The chosen building leaves the list once its last unit reaches target.
      const building = buildings.find(name => name === chosenBuilding) ?? null;
      const modules = siteModules.filter(
        module => building === null || module.building === building,
      );
      const unitCount = modules.reduce((sum, module) => sum + module.unitCount, 0);
      const units = await readUnits(database, takeModules(modules, minimumUnitCount));
      return { buildings, building, modules, unitCount, units };
    },
    [chosenBuilding, countedLevels, minimumUnitCount, readUnits],
  );
  const { data, error, refetch } = useCatalogQuery('storageUnits', read);

  function chooseBuilding(building: string | null) {
    setChosenBuilding(building);
    setMinimumUnitCount(PAGE_SIZE);
  }

  function loadMore() {
    if (data && data.units.length < data.unitCount) {
      setMinimumUnitCount(data.units.length + PAGE_SIZE);
    }
  }

  function loadAllUnits() {
    return dispatch(readCatalog(database => readUnits(database, data?.modules ?? [])));
  }

  return { data, error, refetch, chooseBuilding, loadMore, loadAllUnits };
}

export function useLowUnitCount(): number | undefined {
  const countedLevels = useAppSelector(selectCountedLevels);
  const read = useCallback(
    (database: Database) => countLowUnits(database, countedLevels),
    [countedLevels],
  );
  return useCatalogQuery('storageUnits', read).data;
}
