import {
  getProductsByCode,
  getProductsById,
  type ProductCodes,
} from '../../database/productQueries';
import { getStorageUnitByBarcode, getStorageUnitsById } from '../../database/storageUnitQueries';
import type { StorageUnit } from '../../services/generated';
import type { AppThunk } from '../../store';
import { selectCurrentSiteId } from '../sites/sitesSlice';
import { applyPendingChanges, selectPendingUnitChanges } from '../stock/pendingUnitChanges';
import { rowsLoaded, selectCatalog, type CatalogTable } from './catalogSlice';
import { readCatalog } from './readCatalog';

function indexRows<Row extends { id: string }>(ids: string[], rows: Row[]) {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return Object.fromEntries(ids.map(id => [id, rowsById.get(id) ?? null]));
}

/** Reads the rows that the store does not hold yet. Catalog syncs keep them current from then on. */
export function loadCatalogRows(
  ids: Partial<Record<CatalogTable, readonly string[]>>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const siteId = selectCurrentSiteId(getState());
    const catalog = selectCatalog(getState());
    const productIds = (ids.products ?? []).filter(id => !(id in catalog.products));
    const unitIds = (ids.storageUnits ?? []).filter(id => !(id in catalog.storageUnits));
    if (siteId === null || productIds.length + unitIds.length === 0) {
      return;
    }
    const [products, units] = await dispatch(
      readCatalog(database =>
        Promise.all([
          getProductsById(database, productIds),
          getStorageUnitsById(database, unitIds),
        ]),
      ),
    );
    if (selectCatalog(getState()).revisions !== catalog.revisions) {
      // A page was saved during the read, so these rows may already be outdated.
      await dispatch(loadCatalogRows(ids));
      return;
    }
    dispatch(
      rowsLoaded({
        siteId,
        products: indexRows(productIds, products),
        storageUnits: indexRows(unitIds, units),
      }),
    );
  };
}

export function findStorageUnitByBarcode(
  barcodes: readonly string[],
): AppThunk<Promise<StorageUnit | null>> {
  return async (dispatch, getState) => {
    const unit = await dispatch(
      readCatalog(database => getStorageUnitByBarcode(database, barcodes)),
    );
    return unit && applyPendingChanges(unit, selectPendingUnitChanges(getState()));
  };
}

export function findProductsByCode(codes: ProductCodes) {
  return readCatalog(database => getProductsByCode(database, codes));
}
