import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { calculateCartCosts, sumQuantities, type LineAllocation } from '../../domain/cartRules';
import { compareNames } from '../../domain/compareNames';
import type { CostRates } from '../../domain/money';
import { formatUnitLocation } from '../../domain/storageUnit';
import type { CartAllocation, Product } from '../../services/generated';
import type { RootState } from '../../store';
import { getCartItems, type CartItem } from '../../sync/cartOverlay';
import type { ConflictingEdit } from '../../sync/records';
import {
  getServerAllocation,
  listSiteValues,
  type AllocationReference,
} from '../../sync/serverCart';
import {
  pickRows,
  selectCatalog,
  selectLoadedProducts,
  type CatalogRows,
} from '../catalog/catalogSlice';
import { selectLoadedStorageUnits } from '../catalog/selectLoadedStorageUnits';
import { selectQueueEntries } from '../queue/queueSelectors';
import { selectRecords } from '../records/recordsSlice';
import { selectCurrentSiteId } from '../sites/sitesSlice';

export interface CartLineAllocation extends LineAllocation, CartItem {}

export interface CartLine {
  productId: string;
  /** Null if the saved catalog does not have the product. */
  product: Product | null;
  allocations: CartLineAllocation[];
}

export interface CartConflict extends ConflictingEdit {
  theirs: CartAllocation;
}

export interface RefusedEdit extends AllocationReference {
  quantity: number;
  /** The quantity in the server's cart. */
  storedQuantity: number;
  errorCode: string;
}

const selectSiteId = (state: RootState) => selectCurrentSiteId(state) ?? '';
export const selectServerAllocations = (state: RootState) => selectRecords(state).cartAllocations;
const selectTombstones = (state: RootState) => selectRecords(state).cartTombstones;
const selectConflictingEdits = (state: RootState) => selectRecords(state).cartConflicts;

/** The allocations that the user sees in the current site's cart, by product. */
export const selectCartItems = createSelector(
  [selectServerAllocations, selectQueueEntries, selectConflictingEdits, selectSiteId],
  (cartAllocations, queueEntries, cartConflicts, siteId) => {
    const items = getCartItems({ cartAllocations, queueEntries, cartConflicts }, siteId);
    const itemsByProduct = new Map<string, CartItem[]>();
    for (const item of items.values()) {
      itemsByProduct.set(item.productId, [...(itemsByProduct.get(item.productId) ?? []), item]);
    }
    return itemsByProduct;
  },
);

function getLocation({ storageUnit, storageUnitId }: LineAllocation): string {
  return storageUnit ? formatUnitLocation(storageUnit) : storageUnitId;
}

function joinAllocations(items: CartItem[], units: CatalogRows['storageUnits']) {
  return items
    .map((item): CartLineAllocation => ({
      ...item,
      storageUnit: units[item.storageUnitId] ?? null,
    }))
    .sort((left, right) => compareNames(getLocation(left), getLocation(right)));
}

const selectIsCatalogComplete = (state: RootState) => selectCatalog(state).syncedAt !== null;

// Other screens load products as they scroll, which must not rebuild and sort the cart.
const selectCartProducts = createSelector(
  [selectCartItems, selectLoadedProducts],
  (itemsByProduct, products) => pickRows(products, [...itemsByProduct.keys()]),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const selectLinesByProduct = createSelector(
  [selectCartItems, selectCartProducts, selectLoadedStorageUnits, selectIsCatalogComplete],
  (itemsByProduct, products, units, isCatalogComplete) => {
    // A row that has not been read, or not downloaded yet, would look removed.
    const isKnown = (row: object | null | undefined) =>
      row === null ? isCatalogComplete : row !== undefined;
    const lines = new Map<string, CartLine>();
    for (const [productId, items] of itemsByProduct) {
      const loadedItems = items.filter(
        item => isKnown(products[productId]) && isKnown(units[item.storageUnitId]),
      );
      if (loadedItems.length > 0) {
        const product = products[productId] ?? null;
        lines.set(productId, {
          productId,
          product,
          allocations: joinAllocations(loadedItems, units),
        });
      }
    }
    return lines;
  },
);

// Sorting depends on this key and not on the lines, so that a change of quantity needs no sort.
const selectJoinedProductIds = createSelector([selectLinesByProduct], lines =>
  [...lines.keys()].sort().join(),
);

/** Sorted by product name. The array changes only when a line is added, removed or renamed. */
export const selectCartProductIds = createSelector(
  [selectJoinedProductIds, selectCartProducts],
  (joinedIds, products) =>
    joinedIds
      .split(',')
      .filter(id => id !== '')
      .sort((left, right) => compareNames(products[left]?.name ?? '', products[right]?.name ?? '')),
);

export const selectCartLines = createSelector(
  [selectCartProductIds, selectLinesByProduct],
  (productIds, lines) => productIds.flatMap(productId => lines.get(productId) ?? []),
);

export const selectCartCosts = createSelector(
  [selectCartLines, (_state: RootState, rates: CostRates) => rates],
  calculateCartCosts,
);

export function selectCartLine(state: RootState, productId: string): CartLine | undefined {
  return selectLinesByProduct(state).get(productId);
}

export function selectIsCartFetched(state: RootState): boolean {
  return selectSiteId(state) in selectRecords(state).cartRevisions;
}

export const selectCartLineCount = (state: RootState) => selectCartItems(state).size;

/** Without `storageUnitId`, returns the total of the product's line. */
export function selectCartQuantity(state: RootState, productId: string, storageUnitId?: string) {
  const items = selectCartItems(state).get(productId) ?? [];
  return sumQuantities(
    items.filter(item => !storageUnitId || item.storageUnitId === storageUnitId),
  );
}

const selectUnresolvedEdits = createSelector(
  [selectConflictingEdits, selectServerAllocations, selectTombstones, selectSiteId],
  (edits, cartAllocations, cartTombstones, siteId): CartConflict[] =>
    listSiteValues(edits, siteId).map(edit => ({
      ...edit,
      theirs: getServerAllocation({ cartAllocations, cartTombstones }, siteId, edit),
    })),
);

export const selectCartConflicts = createSelector([selectUnresolvedEdits], edits =>
  edits.filter(edit => !edit.refusal),
);

export const selectRefusedEdits = createSelector([selectUnresolvedEdits], edits =>
  edits.flatMap(({ refusal, theirs, ...edit }): RefusedEdit[] =>
    refusal ? [{ ...edit, storedQuantity: theirs.quantity, errorCode: refusal.code }] : [],
  ),
);
