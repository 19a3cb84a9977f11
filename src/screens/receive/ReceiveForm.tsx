import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { ListRow, PagedList } from '../../components';
import { ScannerLayout } from '../../components/scanning/ScannerLayout';
import { ScannerPanel } from '../../components/scanning/ScannerPanel';
import { getUncountedQuantity, isLineOpen } from '../../domain/receiving/lineRules';
import { getLineCount, type LineCount } from '../../domain/receiving/receiptDraft';
import { applyDraftToLines } from '../../domain/receiving/shipmentRules';
import { changeCount } from '../../features/shipments/receiptThunks';
import { useReceiptDraft } from '../../features/shipments/useReceiptDraft';
import { useScanner } from '../../hooks/scanning/useScanner';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { Shipment, ShipmentLine } from '../../services/generated';
import { CARD_GAP } from '../../theme/tokens';
import { LineDetailsSheet } from './LineDetailsSheet';
import { ReceiveAllTitle } from './ReceiveAllTitle';
import { ReceiveLineCard } from './ReceiveLineCard';
import { SubmitReceiptBar } from './SubmitReceiptBar';
import { useReceiveScanHandler } from './useReceiveScanHandler';

interface ReceiveFormProps {
  shipment: Shipment;
  onRefresh(): unknown;
}

export function ReceiveForm({ shipment, onRefresh }: ReceiveFormProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const listRef = useRef<FlashListRef<ShipmentLine>>(null);
  const [scannedLineId, setScannedLineId] = useState<string>();
  const [sheet, setSheet] = useState<{ lineId: string; isOpen: boolean }>();
  const draft = useReceiptDraft(shipment.id);
  const runWithErrorToast = useErrorToast();
  const [isQuantityFocused, setIsQuantityFocused] = useState(false);
  const scanner = useScanner(useReceiveScanHandler(shipment.id, revealLine), {
    isEnabled: !sheet?.isOpen,
  });

  // Lines that earlier receipts finished come last. A row never moves while it is being counted.
  const lines = [
    ...shipment.lines.filter(isLineOpen),
    ...shipment.lines.filter(line => !isLineOpen(line)),
  ];
  const nextLine = applyDraftToLines(lines, draft).find(line => getUncountedQuantity(line) > 0);
  const sheetLine = lines.find(line => line.id === sheet?.lineId);

  function saveCount(line: ShipmentLine, changes: Partial<LineCount>) {
    return runWithErrorToast(() => dispatch(changeCount(shipment.id, line, changes)));
  }

  function revealLine(lineId: string) {
    setScannedLineId(lineId);
    const index = lines.findIndex(line => line.id === lineId);
    listRef.current?.scrollToIndex({ index, viewOffset: -CARD_GAP });
  }

  function openDetails(line: ShipmentLine) {
    setSheet({ lineId: line.id, isOpen: true });
  }

  const panel = (
    <>
      <ScannerPanel
        scanner={scanner}
        prompt={nextLine ? `Scan ${nextLine.partNumber}` : 'Everything is counted'}
        onExpand={() =>
          navigation.navigate('Scanner', { mode: 'receiveLine', shipmentId: shipment.id })
        }
      />
      {isTablet && (
        <ListRow
          icon="truck-outline"
          title={shipment.supplierName}
          subtitle={`${shipment.number} · ${shipment.carrier}`}
        />
      )}
    </>
  );

  return (
    <ScannerLayout panel={panel} isQuantityFocused={isQuantityFocused}>
      <PagedList
        ref={listRef}
        hasInputs
        onRefresh={onRefresh}
        items={lines}
        getKey={line => line.id}
        header={<ReceiveAllTitle shipment={shipment} />}
        renderItem={line => (
          <ReceiveLineCard
            // The key keeps a recycled cell from showing another line's typed text.
            key={line.id}
            line={line}
            count={getLineCount(draft, line)}
            isLastScanned={line.id === scannedLineId}
            onChange={changes => saveCount(line, changes)}
            onFocusChange={setIsQuantityFocused}
            onOpenDetails={() => openDetails(line)}
          />
        )}
      />
      <SubmitReceiptBar shipment={shipment} onOpenLine={openDetails} />
      {sheet && sheetLine && (
        <LineDetailsSheet
          key={sheetLine.id}
          isOpen={sheet.isOpen}
          line={sheetLine}
          count={getLineCount(draft, sheetLine)}
          onChange={changes => saveCount(sheetLine, changes)}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </ScannerLayout>
  );
}
