import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, IconButton, PagedList, Screen } from '../../components';
import { ScannerPanel } from '../../components/scanning/ScannerPanel';
import { recountAndRestock } from '../../features/stock/stockThunks';
import { useScanner } from '../../hooks/scanning/useScanner';
import { useStorageUnitScanHandler } from '../../hooks/scanning/useStorageUnitScanHandler';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { StorageUnit } from '../../services/generated';
import { GUTTER } from '../../theme/tokens';
import { CountSheet } from '../stock/CountSheet';
import { ProductPickerSheet } from '../stock/ProductPickerSheet';
import { RestockBar } from './RestockBar';
import { RestockCard } from './RestockCard';
import { useRestockRun, type ScannedUnit } from './useRestockRun';

export function RestockScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const listRef = useRef<FlashListRef<ScannedUnit>>(null);
  const run = useRestockRun(index =>
    listRef.current?.scrollToIndex({ index, viewOffset: -GUTTER }),
  );
  const [undoScan] = useAsyncAction(run.undoScan);
  // The unit outlasts `kind`, so that a closing sheet keeps its content.
  const [sheet, setSheet] = useState<{ unit: StorageUnit; kind?: 'count' | 'product' }>();
  const scanner = useScanner(useStorageUnitScanHandler(run.scanUnit), { isEnabled: !sheet?.kind });
  const openLowStock = () => navigation.navigate('LowStock');

  return (
    <Screen
      title="Restock"
      actions={
        <IconButton icon="gauge-low" label="Low stock" variant="header" onPress={openLowStock} />
      }
    >
      <View className={`flex-1 ${isTablet ? 'flex-row' : ''}`}>
        <View className={`px-4 pt-4 ${isTablet ? 'w-2/5 border-r border-card-border' : ''}`}>
          <ScannerPanel scanner={scanner} prompt="Scan a bin label" />
        </View>
        <View className="flex-1">
          <PagedList
            ref={listRef}
            hasInputs
            items={run.rows}
            getKey={row => row.unit.id}
            renderItem={row => (
              <RestockCard
                key={row.unit.id}
                scannedUnit={row.unit}
                isFocused={row.unit.id === run.focusedUnitId}
                onCount={unit => setSheet({ unit, kind: 'count' })}
                onChooseProduct={unit => setSheet({ unit, kind: 'product' })}
                onUndo={() => undoScan(row)}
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
          {run.rows.length > 0 && <RestockBar />}
        </View>
      </View>
      {sheet && (
        <>
          <CountSheet
            isOpen={sheet.kind === 'count'}
            unit={sheet.unit}
            onSave={quantity => dispatch(recountAndRestock(sheet.unit, quantity))}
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
