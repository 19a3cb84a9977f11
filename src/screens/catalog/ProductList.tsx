import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import {
  ErrorState,
  FilterBar,
  FilterChips,
  ListSkeleton,
  PagedList,
  SearchBar,
} from '../../components';
import { CatalogNotice } from '../../components/CatalogNotice';
import { useSuppliers } from '../../features/catalog/catalogHooks';
import { useProductSearch } from '../../features/catalog/useProductSearch';
import { refreshSite } from '../../features/sync/refreshSite';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { getErrorMessage } from '../../services/errorMessages';
import type { Product } from '../../services/generated/types.gen';
import { CatalogEmptyState } from './CatalogEmptyState';
import { ProductRow } from './ProductRow';

interface ProductListProps {
  selectedProductId: string | null;
  onSelect(productId: string): void;
}

export function ProductList({ selectedProductId, onSelect }: ProductListProps) {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<Product>>(null);
  const [term, setTerm] = useState('');
  const [supplierId, setSupplierId] = useState<string | null>(null);
  const { data: suppliers = [] } = useSuppliers();
  const search = useProductSearch({ term, supplierId: supplierId ?? undefined });
  const refreshCatalog = () => dispatch(refreshSite());

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [term, supplierId]);

  function getWidenAction() {
    if (supplierId !== null) {
      return { label: 'Search all suppliers', onPress: () => setSupplierId(null) };
    }
    if (term.trim() !== '') {
      return { label: 'Show all products', onPress: () => setTerm('') };
    }
    return undefined;
  }

  function renderEmptyState() {
    if (search.isLoading) {
      return <ListSkeleton />;
    }
    if (search.error) {
      return <ErrorState message={getErrorMessage(search.error)} onRetry={refreshCatalog} />;
    }
    return <CatalogEmptyState widenAction={getWidenAction()} />;
  }

  return (
    <>
      <FilterBar
        searchBar={
          <SearchBar
            value={term}
            onChangeText={setTerm}
            label="Search products"
            placeholder="Part number, maker or name"
          />
        }
        chips={
          suppliers.length > 1 && (
            <FilterChips
              label="Supplier"
              value={supplierId}
              onChange={setSupplierId}
              options={[
                { value: null, label: 'All suppliers' },
                ...suppliers.map(supplier => ({ value: supplier.id, label: supplier.name })),
              ]}
            />
          )
        }
      />
      <PagedList
        ref={listRef}
        items={search.products}
        getKey={product => product.id}
        renderItem={product => (
          <ProductRow
            product={product}
            term={term}
            isSelected={product.id === selectedProductId}
            onPress={onSelect}
          />
        )}
        header={<CatalogNotice />}
        empty={renderEmptyState()}
        onRefresh={refreshCatalog}
        onEndReached={search.hasMore ? search.loadMore : undefined}
      />
    </>
  );
}
