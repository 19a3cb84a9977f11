import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../services/AppError';
import type { CatalogPage, Product, StorageUnit } from '../../services/generated';
import type { RootState } from '../../store';
import { sessionEnded } from '../session/sessionSlice';
import { selectCurrentSiteId } from '../sites/sitesSlice';

export type CatalogTable = 'products' | 'storageUnits';

/** Rows that were looked up by id. Null marks an id that the saved catalog does not have. */
export interface CatalogRows {
  products: Record<string, Product | null>;
  storageUnits: Record<string, StorageUnit | null>;
}

interface SiteCatalog extends CatalogRows {
  /** Raised when a table's rows change, which makes the hooks that read it query again. */
  revisions: Record<CatalogTable, number>;
  isSyncing: boolean;
  /** Between 0 and 1 while a sync has more pages to download, otherwise null. */
  progress: number | null;
  syncedAt: string | null;
  error: Failure | null;
}

type CatalogState = Record<string, SiteCatalog>;
type SiteAction<Fields = unknown> = PayloadAction<{ siteId: string } & Fields>;

const initialState: CatalogState = {};

function createSiteCatalog(): SiteCatalog {
  return {
    products: {},
    storageUnits: {},
    revisions: { products: 0, storageUnits: 0 },
    isSyncing: false,
    progress: null,
    syncedAt: null,
    error: null,
  };
}

const EMPTY_CATALOG = createSiteCatalog();

function getSiteCatalog(state: CatalogState, siteId: string): SiteCatalog {
  state[siteId] ??= createSiteCatalog();
  return state[siteId];
}

function replaceLoadedRows<Row extends { id: string }>(
  loadedRows: Record<string, Row | null>,
  changedRows: Row[],
) {
  for (const row of changedRows.filter(({ id }) => id in loadedRows)) {
    loadedRows[row.id] = row;
  }
}

/** A corrupt database was replaced by an empty one. */
export const catalogReset = createAction<{ siteId: string }>('catalog/catalogReset');

const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    rowsLoaded(state, { payload }: SiteAction<CatalogRows>) {
      const catalog = getSiteCatalog(state, payload.siteId);
      Object.assign(catalog.products, payload.products);
      Object.assign(catalog.storageUnits, payload.storageUnits);
    },
    syncStarted(state, { payload }: SiteAction) {
      getSiteCatalog(state, payload.siteId).isSyncing = true;
    },
    syncTimeLoaded(state, { payload }: SiteAction<{ syncedAt: string | null }>) {
      getSiteCatalog(state, payload.siteId).syncedAt = payload.syncedAt;
    },
    pageSaved(state, { payload }: SiteAction<{ page: CatalogPage; progress: number }>) {
      const catalog = getSiteCatalog(state, payload.siteId);
      const { products, storageUnits, hasMore } = payload.page;
      replaceLoadedRows(catalog.products, products);
      replaceLoadedRows(catalog.storageUnits, storageUnits);
      catalog.revisions.products += products.length;
      catalog.revisions.storageUnits += storageUnits.length;
      catalog.progress = hasMore ? payload.progress : null;
    },
    syncEnded(state, { payload }: SiteAction<{ error: Failure | null }>) {
      const catalog = getSiteCatalog(state, payload.siteId);
      catalog.isSyncing = false;
      catalog.progress = null;
      catalog.error = payload.error;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const catalogReducer = catalogSlice.reducer;
export const { rowsLoaded, syncStarted, syncTimeLoaded, pageSaved, syncEnded } =
  catalogSlice.actions;

export function selectCatalog(state: RootState): SiteCatalog {
  return state.catalog[selectCurrentSiteId(state) ?? ''] ?? EMPTY_CATALOG;
}

/** Leaves out the ids that have not been read yet. */
export function pickRows<Row>(
  rows: Record<string, Row>,
  ids: readonly string[],
): Record<string, Row> {
  return Object.fromEntries(ids.flatMap(id => (rows[id] === undefined ? [] : [[id, rows[id]]])));
}

export const selectLoadedProducts = (state: RootState) => selectCatalog(state).products;
