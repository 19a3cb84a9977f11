import { Button } from '../../components';
import { selectUser } from '../../features/session/sessionSlice';
import type { ReceiptEntry } from '../../features/shipments/receiptSelectors';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Shipment } from '../../services/generated';
import { UNSENT_RECEIPT } from './receiptAppearance';
import { ReceiptCard } from './ReceiptCard';
import { useUnsentReceiptActions } from './useUnsentReceiptActions';

interface QueuedReceiptCardProps {
  shipment: Shipment;
  entry: ReceiptEntry;
  isLast: boolean;
}

export function QueuedReceiptCard({ shipment, entry, isLast }: QueuedReceiptCardProps) {
  const user = useAppSelector(selectUser);
  const { editCount } = useUnsentReceiptActions(shipment, entry);
  // Later receipts are based on this one, and the server may hold one whose sending has begun.
  const canEdit = isLast && entry.attemptCount === 0;
  return (
    <ReceiptCard
      authorName={user?.displayName ?? ''}
      receivedAt={entry.payload.countedAt}
      status={UNSENT_RECEIPT}
      lines={shipment.lines}
      counts={entry.payload.counts}
    >
      {canEdit && (
        <Button
          label="Edit count"
          icon="pencil-outline"
          variant="secondary"
          size="medium"
          onPress={editCount}
        />
      )}
    </ReceiptCard>
  );
}
