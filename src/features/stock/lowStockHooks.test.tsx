import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createStoreWrapper } from '../../../dev/testing/createStoreWrapper';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { createStorageUnit } from '../../../dev/testing/factories';
import { useLowStock } from './lowStockHooks';

function createLowUnits(length: number, building: string, module: string) {
  return Array.from({ length }, () =>
    createStorageUnit({ building, module, onHand: 0, restockTarget: 10 }),
  );
}

async function renderLowStock() {
  const { store } = await createTestStore({
    storageUnits: [
      ...createLowUnits(3, 'East', 'Module 10'),
      ...createLowUnits(60, 'East', 'Module 2'),
      ...createLowUnits(2, 'West', 'Module 2'),
    ],
  });
  const { result } = renderHook(useLowStock, { wrapper: createStoreWrapper(store) });
  await waitFor(() => expect(result.current.data).toBeDefined());
  return result;
}

it('ends the first page with a whole module', async () => {
  const result = await renderLowStock();

  expect(result.current.data?.units).toHaveLength(60);
});

it('counts the units beyond the first page', async () => {
  const result = await renderLowStock();

  expect(result.current.data?.unitCount).toBe(65);
});

it('adds the following modules on loadMore', async () => {
  const result = await renderLowStock();

  act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.data?.units).toHaveLength(65));
});

it('loads every unit of the chosen building, and no other', async () => {
  const result = await renderLowStock();

  act(() => result.current.chooseBuilding('East'));

  await waitFor(() => expect(result.current.data?.building).toBe('East'));
  expect(await result.current.loadAllUnits()).toHaveLength(63);
});
