import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { EmptyState, IconButton, PagedList, Screen } from '../../components';
import { ScannerLayout } from '../../components/scanning/ScannerLayout';
import { ScannerPanel } from '../../components/scanning/ScannerPanel';
import { CountSheet } from '../../components/stock/CountSheet';
import { ProductPickerSheet } from '../../components/stock/ProductPickerSheet';
import { RefusedUnitChanges } from '../../components/stock/RefusedUnitChanges';
import type { ScanResult } from '../../hooks/scanning/scanResult';
import { useScanner } from '../../hooks/scanning/useScanner';
import { useStorageUnitScanHandler } from '../../hooks/scanning/useStorageUnitScanHandler';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { StorageUnit } from '../../services/generated';
import { CARD_GAP } from '../../theme/tokens';
import { RestockBar } from './RestockBar';
import { RestockCard } from './RestockCard';
import { RunProgress } from './RunProgress';
import { useRestockRun } from './useRestockRun';

interface BinScannerProps {
  onScan(unit: StorageUnit): ScanResult | Promise<ScanResult>;
  isEnabled: boolean;
}

/** Holds the scan results, so that showing one does not render the list again. */
function BinScanner({ onScan, isEnabled }: BinScannerProps) {
  const scanner = useScanner(useStorageUnitScanHandler(onScan), { isEnabled });
  return <ScannerPanel scanner={scanner} prompt="Scan a bin label" />;
}

export function RestockScreen() {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const listRef = useRef<FlashListRef<StorageUnit>>(null);
  const run = useRestockRun(index =>
    listRef.current?.scrollToIndex({ index, viewOffset: -CARD_GAP }),
  );
  const [isQuantityFocused, setIsQuantityFocused] = useState(false);
  // The unit outlasts `kind`, so that a closing sheet keeps its content.
  const [sheet, setSheet] = useState<{ unit: StorageUnit; kind?: 'count' | 'product' }>();
  const openLowStock = () => navigation.navigate('LowStock');

  return (
    <Screen
      title="Restock"
      actions={
        <IconButton icon="gauge-low" label="Low stock" variant="header" onPress={openLowStock} />
      }
    >
      <ScannerLayout
        panel={
          <>
            <BinScanner onScan={run.scanUnit} isEnabled={!sheet?.kind} />
            {isTablet && <RunProgress scannedCount={run.units.length} />}
          </>
        }
        isQuantityFocused={isQuantityFocused}
      >
        <PagedList
          ref={listRef}
          hasInputs
          items={run.units}
          getKey={unit => unit.id}
          header={<RefusedUnitChanges />}
          renderItem={scannedUnit => (
            <RestockCard
              // The list recycles cards; the key keeps typed text from moving to another unit.
              key={scannedUnit.id}
              scannedUnit={scannedUnit}
              isFocused={scannedUnit.id === run.focusedUnitId}
              onEdit={run.editQuantity}
              onQuantityFocusChange={setIsQuantityFocused}
              onCount={unit => setSheet({ unit, kind: 'count' })}
              onChooseProduct={unit => setSheet({ unit, kind: 'product' })}
              onUndo={() => run.undoScan(scannedUnit)}
            />
          )}
          empty={
            <EmptyState
              icon="qrcode-scan"
              title="Walk the aisle"
              message="Scan each bin. What it needs to reach its target goes into the cart."
            />
          }
        />
        {run.units.length > 0 && <RestockBar />}
      </ScannerLayout>
      {sheet && (
        <>
          <CountSheet
            isOpen={sheet.kind === 'count'}
            unit={sheet.unit}
            onSave={quantity => run.countUnit(sheet.unit, quantity)}
            onClose={() => setSheet({ unit: sheet.unit })}
          />
          <ProductPickerSheet
            isOpen={sheet.kind === 'product'}
            unit={sheet.unit}
            onSelect={productId => run.chooseProduct(sheet.unit, productId)}
            onClose={() => setSheet({ unit: sheet.unit })}
          />
        </>
      )}
    </Screen>
  );
}
