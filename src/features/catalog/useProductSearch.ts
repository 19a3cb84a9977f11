import { useCallback, useState } from 'react';
import { searchProducts, type ProductSearch } from '../../database/productQueries';
import type { Database } from '../../platform/database';
import type { Product } from '../../services/generated';
import { useCatalogQuery } from './useCatalogQuery';

const PAGE_SIZE = 50;
const NO_PRODUCTS: Product[] = [];

/** The previous term's rows stay until the new ones arrive, so the list does not flash. */
export function useProductSearch({ term, supplierId }: Omit<ProductSearch, 'limit'>) {
  const searchKey = `${supplierId}/${term}`;
  const [extension, setExtension] = useState({ searchKey, limit: PAGE_SIZE });
  const limit = extension.searchKey === searchKey ? extension.limit : PAGE_SIZE;

  const read = useCallback(
    (database: Database) => searchProducts(database, { term, supplierId, limit }),
    [term, supplierId, limit],
  );
  const { data, currentData, isLoading, error, refetch } = useCatalogQuery('products', read);
  const hasMore = currentData?.length === limit;

  const loadMore = useCallback(() => {
    if (hasMore) {
      setExtension({ searchKey, limit: limit + PAGE_SIZE });
    }
  }, [hasMore, searchKey, limit]);

  return { products: data ?? NO_PRODUCTS, isLoading, error, refetch, hasMore, loadMore };
}
