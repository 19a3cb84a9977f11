import { randomUUID } from 'node:crypto';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createStoreWrapper } from '../../../dev/testing/createStoreWrapper';
import { createTestStore } from '../../../dev/testing/createTestStore';
import {
  createCartAllocation,
  createProduct,
  createStorageUnit,
} from '../../../dev/testing/factories';
import { syncCatalog } from '../catalog/syncCatalog';
import { drainQueue } from '../queue/drainQueue';
import { useCartLine, useCartProductIds, useTeammateEdit } from './cartHooks';
import { editCart, refreshCart } from './cartThunks';

const unit = createStorageUnit();
const cable = createProduct({ name: 'Cable' });
const drive = createProduct({ name: 'Drive' });

async function renderCartHook<Result>(useHook: () => Result) {
  const { store, records } = await createTestStore({
    products: [cable, drive],
    storageUnits: [unit],
    cartAllocations: [drive, cable].map(product => createCartAllocation(product, unit)),
  });
  await waitFor(() =>
    expect(store.getState().catalog[unit.siteId]?.products[cable.id]).toBeTruthy(),
  );
  const hook = jest.fn(useHook);
  const { result } = renderHook(hook, { wrapper: createStoreWrapper(store) });

  const changeCableQuantity = () =>
    act(async () => {
      await store.dispatch(
        editCart([{ productId: cable.id, storageUnitId: unit.id, quantity: 77 }]),
      );
      await store.dispatch(drainQueue());
    });

  return { store, records, hook, result, changeCableQuantity };
}

afterEach(() => jest.useRealTimers());

describe('a change of quantity', () => {
  it('reaches its own line', async () => {
    const { result, changeCableQuantity } = await renderCartHook(() => useCartLine(cable.id));

    await changeCableQuantity();

    expect(result.current?.allocations).toMatchObject([{ quantity: 77, isPending: false }]);
  });

  it.each([
    ['another line', () => useCartLine(drive.id)],
    ['the list', () => useCartProductIds()],
  ])('does not render %s again', async (_name, useHook: () => unknown) => {
    const { hook, changeCableQuantity } = await renderCartHook(useHook);

    await changeCableQuantity();

    expect(hook).toHaveBeenCalledTimes(1);
  });
});

it('useCartProductIds sorts the lines by name', async () => {
  const { result } = await renderCartHook(useCartProductIds);

  expect(result.current).toEqual([cable.id, drive.id]);
});

it('useCartLine shows that a sync removed its product', async () => {
  const { store, records, result } = await renderCartHook(() => useCartLine(cable.id));
  records.products = [{ ...cable, deleted: true }];

  await act(() => store.dispatch(syncCatalog()));

  expect(result.current?.product?.deleted).toBe(true);
});

describe('useTeammateEdit', () => {
  const useCableEdit = () => useTeammateEdit(cable.id, unit.id);

  it('names the teammate for a few seconds', async () => {
    const { store, records, result } = await renderCartHook(useCableEdit);
    const editor = { updatedBy: randomUUID(), updatedByName: 'Luis Ortega' };
    records.cartAllocations = [createCartAllocation(cable, unit, { version: 9, ...editor })];
    jest.useFakeTimers();

    await act(() => store.dispatch(refreshCart()));
    expect(result.current).toBe('Luis Ortega');

    act(() => jest.advanceTimersByTime(4_000));
    expect(result.current).toBeNull();
  });

  it("ignores the user's own edit", async () => {
    const { result, changeCableQuantity } = await renderCartHook(useCableEdit);

    await changeCableQuantity();

    expect(result.current).toBeNull();
  });
});
