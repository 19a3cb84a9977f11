import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createStoreWrapper } from '../../../dev/testing/createStoreWrapper';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { createProduct, createStorageUnit } from '../../../dev/testing/factories';
import type { StorageUnit } from '../../services/generated';
import { recordCount } from '../stock/stockThunks';
import { useModuleUnits, useProductUnits, useStorageUnit } from './catalogHooks';
import { findStorageUnitByBarcode } from './catalogLookups';

const product = createProduct();
const unit = createStorageUnit({ productId: product.id, onHand: 18 });
const otherUnit = createStorageUnit({ unitCode: 'B-02' });

async function renderUnitHook(useHook: () => StorageUnit | null | undefined) {
  const { store } = await createTestStore({ products: [product], storageUnits: [unit, otherUnit] });
  const { result } = renderHook(useHook, { wrapper: createStoreWrapper(store) });
  await waitFor(() => expect(result.current).toBeTruthy());
  return { store, result };
}

describe('a queued count', () => {
  it.each([
    ['useStorageUnit', () => useStorageUnit(unit.id)],
    ['useModuleUnits', () => useModuleUnits(unit).data?.[0]],
    ['useProductUnits', () => useProductUnits(product.id).data?.[0]],
  ])('shows in %s', async (_name, useHook) => {
    const { store, result } = await renderUnitHook(useHook);

    await act(() => store.dispatch(recordCount(unit.id, 4)));

    expect(result.current?.onHand).toBe(4);
  });

  it('shows in a barcode lookup', async () => {
    const { store } = await createTestStore({ storageUnits: [unit] });

    await store.dispatch(recordCount(unit.id, 4));

    expect(await store.dispatch(findStorageUnitByBarcode([unit.barcode]))).toMatchObject({
      onHand: 4,
    });
  });

  it('leaves the identity of another counted unit unchanged', async () => {
    const { store, result } = await renderUnitHook(() => useStorageUnit(unit.id));
    await act(() => store.dispatch(recordCount(unit.id, 4)));
    const countedUnit = result.current;

    await act(() => store.dispatch(recordCount(otherUnit.id, 9)));

    expect(result.current).toBe(countedUnit);
  });
});
