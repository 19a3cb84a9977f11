import { useCallback, useEffect } from 'react';
import { shallowEqual } from 'react-redux';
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
import { selectCurrentSiteId } from '../sites/sitesSlice';
import { loadCatalogRows } from './catalogLookups';
import { selectCatalog, type CatalogRows, type CatalogTable } from './catalogSlice';
import { useCatalogQuery } from './useCatalogQuery';

/** In the result, an id that is still being read is undefined, and an unknown one is null. */
function useRowsById<Table extends CatalogTable>(table: Table, ids: readonly string[]) {
  const dispatch = useAppDispatch();
  const siteId = useAppSelector(selectCurrentSiteId);
  const joinedIds = ids.join();

  useEffect(() => {
    if (joinedIds !== '') {
      void Promise.allSettled([dispatch(loadCatalogRows({ [table]: joinedIds.split(',') }))]);
    }
  }, [dispatch, siteId, table, joinedIds]);

  return useAppSelector(state => {
    const rows = selectCatalog(state)[table];
    const entries = ids.filter(id => id in rows).map(id => [id, rows[id]]);
    return Object.fromEntries(entries) as CatalogRows[Table];
  }, shallowEqual);
}

export function useProductsById(ids: readonly string[]) {
  return useRowsById('products', ids);
}

export function useStorageUnitsById(ids: readonly string[]) {
  return useRowsById('storageUnits', ids);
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

export function useModuleUnits({ building, module }: ModuleLocation) {
  const read = useCallback(
    (database: Database) => listModuleUnits(database, { building, module }),
    [building, module],
  );
  return useCatalogQuery('storageUnits', read);
}

/** Lists the units that are stocked with the product. */
export function useProductUnits(productId: string) {
  const read = useCallback(
    (database: Database) => listProductUnits(database, productId),
    [productId],
  );
  return useCatalogQuery('storageUnits', read);
}
