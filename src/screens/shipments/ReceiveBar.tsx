import { useNavigation } from '@react-navigation/native';
import { ActionBar, Button } from '../../components';
import { listCounts } from '../../domain/receiving/receiptDraft';
import { useReceiptDraft } from '../../features/shipments/useReceiptDraft';
import type { Shipment } from '../../services/generated';
import { formatProgress } from './formatProgress';

export function ReceiveBar({ shipment }: { shipment: Shipment }) {
  const navigation = useNavigation();
  const draft = useReceiptDraft(shipment.id);
  const hasDraft = listCounts(draft).length > 0;
  const isComplete = shipment.status === 'received' && !hasDraft;
  const startLabel = isComplete ? 'Receive more' : 'Receive';
  return (
    <ActionBar label="Received" value={formatProgress(shipment.lines)}>
      <Button
        label={hasDraft ? 'Continue count' : startLabel}
        icon={isComplete ? undefined : 'barcode-scan'}
        variant={isComplete ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('Receive', { shipmentId: shipment.id })}
      />
    </ActionBar>
  );
}
