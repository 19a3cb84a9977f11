import { planReorder } from '../../domain/reorder';
import type { OrderLine } from '../../services/generated';
import type { AppThunk } from '../../store';
import { selectCartLines } from '../cart/cartSelectors';
import { loadCatalogRows } from '../catalog/catalogLookups';
import { selectLoadedProducts } from '../catalog/catalogSlice';
import { selectLoadedStorageUnits } from '../catalog/selectLoadedStorageUnits';

export type ReorderPlan = ReturnType<typeof planReorder>;

export function loadReorderPlan(lines: OrderLine[]): AppThunk<Promise<ReorderPlan>> {
  return async (dispatch, getState) => {
    const products = lines.map(line => line.productId);
    const storageUnits = lines.flatMap(line => line.allocations).map(item => item.storageUnitId);
    await dispatch(loadCatalogRows({ products, storageUnits }));
    return planReorder(lines, {
      productsById: selectLoadedProducts(getState()),
      unitsById: selectLoadedStorageUnits(getState()),
      cartLines: selectCartLines(getState()),
    });
  };
}
