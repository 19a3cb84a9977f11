import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createStoreWrapper } from '../../../dev/testing/createStoreWrapper';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { createProduct } from '../../../dev/testing/factories';
import { syncCatalog } from './syncCatalog';
import { useProductSearch } from './useProductSearch';

async function renderSearch(productCount: number) {
  const products = Array.from({ length: productCount }, () => createProduct());
  const { store, records } = await createTestStore({ products });
  const { result } = renderHook(() => useProductSearch({ term: 'sfp' }), {
    wrapper: createStoreWrapper(store),
  });
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  return { store, records, result };
}

describe('useProductSearch', () => {
  it('loads further matches on demand', async () => {
    const { result } = await renderSearch(60);
    expect(result.current.products).toHaveLength(50);

    act(() => result.current.loadMore());

    await waitFor(() => expect(result.current.products).toHaveLength(60));
    expect(result.current.hasMore).toBe(false);
  });

  it('shows a product that a sync adds', async () => {
    const { store, records, result } = await renderSearch(1);
    records.products = [createProduct()];

    await act(() => store.dispatch(syncCatalog()));

    await waitFor(() => expect(result.current.products).toHaveLength(2));
  });
});
