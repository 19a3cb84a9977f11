import { isAvailable } from '../../domain/cartRules';
import { getStockStatus, type StockStatus } from '../../domain/restock';
import { getRecommendation } from '../../domain/storageUnit';
import type { Product, StorageUnit } from '../../services/generated';
import type { AppThunk, RootState } from '../../store';
import type { AllocationEdit } from '../../sync/cartEdits';
import { selectCartQuantity } from '../cart/cartSelectors';
import { editCart } from '../cart/cartThunks';
import { loadCatalogRows } from '../catalog/catalogLookups';
import { selectLoadedProducts } from '../catalog/catalogSlice';
import { selectQueuedQuantity } from '../orders/orderSelectors';
import { enqueueEntry } from '../queue/queueThunks';

/** What a unit needs, given the cart and everything that is on order. */
export interface RestockPlan {
  product: Product;
  status: StockStatus;
  onOrderQuantity: number;
  /** Sets the unit's cart quantity to its shortage. `seenQuantity` is what the cart holds now. */
  edit: Required<AllocationEdit>;
}

/** Null if the unit has no product that can be ordered, or its product has not been read yet. */
export function selectRestockPlan(state: RootState, unit: StorageUnit): RestockPlan | null {
  const product = selectLoadedProducts(state)[unit.productId ?? ''];
  if (!isAvailable(product)) {
    return null;
  }
  const queuedQuantity = selectQueuedQuantity(state, product.id, unit.id);
  const recommendation = getRecommendation(unit, product.id, queuedQuantity);
  return {
    product,
    status: getStockStatus(recommendation),
    onOrderQuantity: recommendation.onOrderQuantity,
    edit: {
      productId: product.id,
      storageUnitId: unit.id,
      quantity: recommendation.reducedQuantity,
      seenQuantity: selectCartQuantity(state, product.id, unit.id),
    },
  };
}

export function loadRestockPlans(units: StorageUnit[]): AppThunk<Promise<RestockPlan[]>> {
  return async (dispatch, getState) => {
    await dispatch(loadCatalogRows({ products: units.flatMap(unit => unit.productId ?? []) }));
    return units.flatMap(unit => selectRestockPlan(getState(), unit) ?? []);
  };
}

/** An allocation that is already in the cart is never overwritten. */
export function isAddable({ status, edit }: RestockPlan): boolean {
  return status === 'low' && edit.seenQuantity === 0;
}

/** Adds the unit's shortage to the cart if it is addable. Returns the plan from before the edit. */
export function restockUnit(unit: StorageUnit): AppThunk<Promise<RestockPlan | undefined>> {
  return async dispatch => {
    // The cart needs both rows. With one read, its new line is complete on the first render.
    const products = unit.productId === null ? [] : [unit.productId];
    await dispatch(loadCatalogRows({ products, storageUnits: [unit.id] }));
    const [plan] = await dispatch(loadRestockPlans([unit]));
    if (plan && isAddable(plan)) {
      await dispatch(editCart([plan.edit]));
    }
    return plan;
  };
}

export function recordCount(storageUnitId: string, quantity: number) {
  const payload = { storageUnitId, quantity };
  return enqueueEntry({ kind: 'stockCount', sequenceKey: `unit/${storageUnitId}`, payload });
}

/** Records a count, and sets the unit's cart quantity to the shortage that remains. */
export function recountAndRestock(unit: StorageUnit, onHand: number): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(recordCount(unit.id, onHand));
    const plans = await dispatch(loadRestockPlans([{ ...unit, onHand }]));
    await dispatch(editCart(plans.map(plan => plan.edit)));
  };
}

export function assignProduct(storageUnitId: string, productId: string) {
  const payload = { storageUnitId, productId };
  return enqueueEntry({ kind: 'productAssignment', sequenceKey: `unit/${storageUnitId}`, payload });
}
