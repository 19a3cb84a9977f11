import { useCallback, useEffect, useMemo } from 'react';
import { countProducts, listSuppliers } from '../../database/productQueries';
import {
  listBuildings,
  listModules,
  listModuleUnits,
  listProductUnits,
  type ModuleLocation,
} from '../../database/storageUnitQueries';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Database } from '../../platform/database';
import type { StorageUnit } from '../../services/generated';
import type { RootState } from '../../store';
import { areDeeplyEqual } from '../areDeeplyEqual';
import { selectCurrentSiteId } from '../sites/sitesSlice';
import { applyPendingChanges, selectPendingUnitChanges } from '../stock/pendingUnitChanges';
import { loadCatalogRows } from './catalogLookups';
import { pickRows, selectLoadedProducts, type CatalogTable } from './catalogSlice';
import { selectLoadedStorageUnits } from './selectLoadedStorageUnits';
import { useCatalogQuery } from './useCatalogQuery';

/** In the result, an id that is still being read is undefined, and an unknown one is null. */
function useRowsById<Row>(
  table: CatalogTable,
  selectRows: (state: RootState) => Record<string, Row>,
  ids: readonly string[],
): Record<string, Row> {
  const dispatch = useAppDispatch();
  const siteId = useAppSelector(selectCurrentSiteId);
  const joinedIds = ids.join();

  useEffect(() => {
    if (joinedIds !== '') {
      void Promise.allSettled([dispatch(loadCatalogRows({ [table]: joinedIds.split(',') }))]);
    }
  }, [dispatch, siteId, table, joinedIds]);

  return useAppSelector(state => pickRows(selectRows(state), ids), areDeeplyEqual);
}

export function useProductsById(ids: readonly string[]) {
  return useRowsById('products', selectLoadedProducts, ids);
}

export function useStorageUnitsById(ids: readonly string[]) {
  return useRowsById('storageUnits', selectLoadedStorageUnits, ids);
}

export function useProduct(id: string) {
  return useProductsById([id])[id];
}

export function useStorageUnit(id: string) {
  return useStorageUnitsById([id])[id];
}

export function useSuppliers() {
  return useCatalogQuery('products', listSuppliers);
}

export function useProductCount() {
  return useCatalogQuery('products', countProducts);
}

export function useBuildings() {
  return useCatalogQuery('storageUnits', listBuildings);
}

export function useModules(building: string) {
  const read = useCallback((database: Database) => listModules(database, building), [building]);
  return useCatalogQuery('storageUnits', read);
}

/** Adds this device's queued counts and product choices to the units that `listUnits` reads. */
function useUnitList(listUnits: (database: Database) => Promise<StorageUnit[]>) {
  const changes = useAppSelector(selectPendingUnitChanges);
  const { data, isFetching, ...result } = useCatalogQuery('storageUnits', listUnits);
  const units = useMemo(
    () => data?.map(unit => applyPendingChanges(unit, changes)),
    [data, changes],
  );
  return { ...result, isFetching, data: units, currentData: isFetching ? undefined : units };
}

export function useModuleUnits({ building, module }: ModuleLocation) {
  return useUnitList(
    useCallback(database => listModuleUnits(database, { building, module }), [building, module]),
  );
}

/** Lists the units that are stocked with the product. */
export function useProductUnits(productId: string) {
  const assignments = useAppSelector(state => {
    const changes = Object.entries(selectPendingUnitChanges(state));
    return Object.fromEntries(
      changes.flatMap(([id, change]) => (change.productId ? [[id, change.productId]] : [])),
    );
  }, areDeeplyEqual);
  return useUnitList(
    useCallback(
      database => listProductUnits(database, productId, assignments),
      [productId, assignments],
    ),
  );
}
