import { useState } from 'react';
import { formatUnitPrice } from '../../domain/money';
import { useProductSearch } from '../../features/catalog/useProductSearch';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { StorageUnit } from '../../services/generated';
import { getProductIcon } from '../getProductIcon';
import { ListRow } from '../ListRow';
import { SearchBar } from '../SearchBar';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const SHOWN_PRODUCT_COUNT = 15;

interface ProductPickerSheetProps {
  isOpen: boolean;
  unit: StorageUnit;
  onSelect(productId: string): Promise<unknown>;
  onClose(): void;
}

function ProductChoices({ onSelect }: { onSelect(productId: string): void }) {
  const { currency } = useCurrentSite();
  const [term, setTerm] = useState('');
  const { products, isLoading } = useProductSearch({ term });
  return (
    <>
      <SearchBar
        value={term}
        onChangeText={setTerm}
        label="Search parts"
        placeholder="Part number, maker or name"
      />
      {products.slice(0, SHOWN_PRODUCT_COUNT).map(product => (
        <ListRow
          key={product.id}
          icon={getProductIcon(product.name)}
          title={product.name}
          subtitle={[
            product.partNumber,
            product.manufacturer,
            formatUnitPrice(product.unitPrice, currency),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onSelect(product.id)}
        />
      ))}
      {products.length > SHOWN_PRODUCT_COUNT && (
        <Text variant="caption" className="text-center">
          Search to find other parts.
        </Text>
      )}
      {products.length === 0 && !isLoading && (
        <Text variant="caption" className="py-6 text-center">
          No part at this site matches. Try fewer words.
        </Text>
      )}
    </>
  );
}

export function ProductPickerSheet({ isOpen, unit, onSelect, onClose }: ProductPickerSheetProps) {
  const [selectProduct] = useAsyncAction(async (productId: string) => {
    await onSelect(productId);
    onClose();
  });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`What goes in ${unit.unitCode}?`}
      subtitle="Your choice is saved for the whole team."
    >
      <ProductChoices onSelect={selectProduct} />
    </Sheet>
  );
}
