import { SectionTitle } from '../../components';
import type { ReceiptEntry } from '../../features/shipments/receiptSelectors';
import type { Shipment } from '../../services/generated';
import { QueuedReceiptCard } from './QueuedReceiptCard';
import { RecordedReceiptCard } from './RecordedReceiptCard';

interface ReceiptHistoryProps {
  shipment: Shipment;
  queuedEntries: ReceiptEntry[];
}

/** Newest first. */
export function ReceiptHistory({ shipment, queuedEntries }: ReceiptHistoryProps) {
  if (queuedEntries.length === 0 && shipment.receipts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Receipts" />
      {[...queuedEntries].reverse().map((entry, index) => (
        <QueuedReceiptCard key={entry.id} shipment={shipment} entry={entry} isLast={index === 0} />
      ))}
      {shipment.receipts.map(receipt => (
        <RecordedReceiptCard key={receipt.id} shipment={shipment} receipt={receipt} />
      ))}
    </>
  );
}
