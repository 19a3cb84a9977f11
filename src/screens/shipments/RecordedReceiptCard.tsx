import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Text } from '../../components';
import { formatDateTime } from '../../domain/formatDate';
import { createProblemReport } from '../../domain/receiving/problemReport';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import type { Receipt, Shipment } from '../../services/generated';
import { shipmentsApi } from '../../services/shipmentsApi';
import { REVERSED_RECEIPT } from './receiptAppearance';
import { ReceiptCard } from './ReceiptCard';

interface RecordedReceiptCardProps {
  shipment: Shipment;
  receipt: Receipt;
}

function ReceiptActions({ shipment, receipt }: RecordedReceiptCardProps) {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const showToast = useToast();
  const [reverseReceipt, { isLoading }] = shipmentsApi.useReverseReceiptMutation();
  const prefill = createProblemReport(shipment, receipt);

  const [undoReceipt] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Undo this receipt?',
      message: 'Its pieces come off the shipment and out of stock. It stays in the history.',
      confirmLabel: 'Undo receipt',
      isDestructive: true,
    });
    if (isConfirmed) {
      await reverseReceipt(receipt.id).unwrap();
      showToast({ message: 'Receipt undone' });
    }
  });

  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      {prefill && (
        <Button
          label="Report a problem"
          icon="lifebuoy"
          variant="secondary"
          size="medium"
          className="grow"
          onPress={() => navigation.navigate('NewTicket', { prefill })}
        />
      )}
      <Button
        label="Undo"
        aria-label="Undo this receipt"
        icon="undo-variant"
        variant="outline"
        size="medium"
        className={prefill ? 'grow' : ''}
        isLoading={isLoading}
        onPress={undoReceipt}
      />
    </View>
  );
}

export function RecordedReceiptCard({ shipment, receipt }: RecordedReceiptCardProps) {
  const counts = Object.fromEntries(
    receipt.lines.map(line => [
      line.shipmentLineId,
      { ...line, photos: line.imageKeys.map(key => ({ key })) },
    ]),
  );
  return (
    <ReceiptCard
      authorName={receipt.createdByName}
      receivedAt={receipt.receivedAt}
      status={receipt.reversedAt ? REVERSED_RECEIPT : undefined}
      lines={shipment.lines}
      counts={counts}
    >
      {receipt.reversedAt ? (
        <Text variant="caption">
          Undone by {receipt.reversedByName} on {formatDateTime(receipt.reversedAt)}
        </Text>
      ) : (
        <ReceiptActions shipment={shipment} receipt={receipt} />
      )}
    </ReceiptCard>
  );
}
