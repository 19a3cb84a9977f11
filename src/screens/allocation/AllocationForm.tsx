import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { Banner, Button, SheetScreen, ShowMoreButton, Text } from '../../components';
import { ProductHeading } from '../../components/cart/ProductHeading';
import { ScanFeedback } from '../../components/scanning/ScanFeedback';
import { UnitPickerSheet } from '../../components/stock/UnitPickerSheet';
import type { LineAllocation } from '../../domain/cartRules';
import { editCart } from '../../features/cart/cartThunks';
import { useProductUnits } from '../../features/catalog/catalogHooks';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useUnsavedWorkGuard } from '../../hooks/useUnsavedWorkGuard';
import { useVisibleItems } from '../../hooks/useVisibleItems';
import { useOpenTab } from '../../navigation/useOpenTab';
import { getErrorMessage } from '../../services/errorMessages';
import type { Product } from '../../services/generated';
import { AllocationRow } from './AllocationRow';
import { AllocationTotal } from './AllocationTotal';
import { SuggestedUnits } from './SuggestedUnits';
import { useAllocationRows } from './useAllocationRows';
import { useUnitScans } from './useUnitScans';

const SCROLL_MARGIN = 8;

interface AllocationFormProps {
  product: Product;
  scannedUnitId: string | undefined;
}

export function AllocationForm({ product, scannedUnitId }: AllocationFormProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { rows, changes, focus, addUnit, setQuantity, removeRow } = useAllocationRows(product.id);
  const isFocused = (row: LineAllocation) => row.storageUnitId === focus?.storageUnitId;
  const [visibleRows, showMoreProps] = useVisibleItems(rows, isFocused);
  const isShortWindow = useIsShortWindow();
  const scanner = useUnitScans(scannedUnitId, addUnit);
  const stockedUnits = useProductUnits(product.id).data ?? [];
  const allowLeaving = useUnsavedWorkGuard(changes.length > 0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const scrollRef = useRef<ScrollView>(null);

  const suggestedUnits = stockedUnits.filter(
    unit => !rows.some(row => row.storageUnitId === unit.id),
  );
  const scrollToOffset = useCallback(
    (offset: number) => scrollRef.current?.scrollTo({ y: offset - SCROLL_MARGIN }),
    [],
  );

  async function saveRows() {
    try {
      await dispatch(editCart(changes));
      allowLeaving();
      openTab('Cart');
    } catch (error) {
      setSaveError(getErrorMessage(error));
    }
  }

  const footer = (
    <>
      {saveError && <Banner tone="danger" message={saveError} />}
      <ScanFeedback scanner={scanner} />
      <View className={isShortWindow ? 'flex-row items-center gap-3' : 'gap-2'}>
        <AllocationTotal
          product={product}
          rows={rows}
          onTopUp={row => setQuantity(row, row.quantity)}
        />
        <Button
          label="Save to cart"
          icon="cart-check"
          isDisabled={changes.length === 0}
          onPress={saveRows}
        />
      </View>
    </>
  );
  return (
    <SheetScreen title="Add to cart" footer={footer} scrollRef={scrollRef}>
      <ProductHeading product={product} />
      {rows.length === 0 && <Text color="secondaryText">Which storage units is it for?</Text>}
      {visibleRows.map(row => (
        <AllocationRow
          key={row.storageUnitId}
          productId={product.id}
          row={row}
          focus={isFocused(row) ? focus : null}
          onChange={quantity => setQuantity(row, quantity)}
          onRemove={() => removeRow(row)}
          onScrollRequest={scrollToOffset}
        />
      ))}
      <ShowMoreButton itemName="added units" {...showMoreProps} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Scan unit"
          icon="barcode-scan"
          variant="secondary"
          size="medium"
          className="grow"
          onPress={() =>
            navigation.navigate('Scanner', { mode: 'storageUnit', productId: product.id })
          }
        />
        <Button
          label="Choose unit"
          icon="format-list-bulleted"
          variant="secondary"
          size="medium"
          className="grow"
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {suggestedUnits.length > 0 && (
        <SuggestedUnits productId={product.id} units={suggestedUnits} onAdd={addUnit} />
      )}
      <UnitPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={addUnit}
      />
    </SheetScreen>
  );
}
