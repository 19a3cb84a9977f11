import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { PagedList, SectionTitle } from '../../components';
import { ScannerPanel } from '../../components/scanning/ScannerPanel';
import { getUncountedQuantity, isLineOpen } from '../../domain/receiving/lineRules';
import { getLineCount } from '../../domain/receiving/receiptDraft';
import { applyDraftToLines } from '../../domain/receiving/shipmentRules';
import { useReceiptDraft } from '../../features/shipments/useReceiptDraft';
import { useScanner } from '../../hooks/scanning/useScanner';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { Shipment, ShipmentLine } from '../../services/generated';
import { LineDetailsSheet } from './LineDetailsSheet';
import { ReceiveLineCard } from './ReceiveLineCard';
import { SubmitReceiptBar } from './SubmitReceiptBar';
import { useCountActions } from './useCountActions';
import { useReceiveScanHandler } from './useReceiveScanHandler';

export function ReceiveForm({ shipment }: { shipment: Shipment }) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const listRef = useRef<FlashListRef<ShipmentLine>>(null);
  const [scannedLineId, setScannedLineId] = useState<string>();
  const [sheet, setSheet] = useState<{ lineId: string; isOpen: boolean }>();
  const draft = useReceiptDraft(shipment.id);
  const { changeCount, receiveAll } = useCountActions(shipment);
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

  function revealLine(lineId: string) {
    setScannedLineId(lineId);
    listRef.current?.scrollToIndex({ index: lines.findIndex(line => line.id === lineId) });
  }

  function openDetails(line: ShipmentLine) {
    setSheet({ lineId: line.id, isOpen: true });
  }

  return (
    <View className={`flex-1 ${isTablet ? 'flex-row' : ''}`}>
      <View className={`px-4 pt-4 ${isTablet ? 'w-2/5 border-r border-card-border' : ''}`}>
        <ScannerPanel
          scanner={scanner}
          prompt={nextLine ? `Scan ${nextLine.partNumber}` : 'Everything is counted'}
          onExpand={() =>
            navigation.navigate('Scanner', { mode: 'receiveLine', shipmentId: shipment.id })
          }
        />
      </View>
      <View className="flex-1">
        <PagedList
          ref={listRef}
          hasInputs
          items={lines}
          getKey={line => line.id}
          header={
            <SectionTitle
              title={shipment.number}
              action={nextLine && { label: 'Receive all', onPress: receiveAll }}
            />
          }
          renderItem={line => (
            <ReceiveLineCard
              key={line.id}
              line={line}
              count={getLineCount(draft, line)}
              isLastScanned={line.id === scannedLineId}
              onChange={changes => changeCount(line, changes)}
              onOpenDetails={() => openDetails(line)}
            />
          )}
        />
        <SubmitReceiptBar shipment={shipment} onOpenLine={openDetails} />
      </View>
      {sheet && sheetLine && (
        <LineDetailsSheet
          key={sheetLine.id}
          isOpen={sheet.isOpen}
          line={sheetLine}
          count={getLineCount(draft, sheetLine)}
          onChange={changes => changeCount(sheetLine, changes)}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </View>
  );
}
