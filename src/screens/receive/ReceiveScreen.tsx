import { IconButton, ListSkeleton, QueryView, Screen } from '../../components';
import { listCounts } from '../../domain/receiving/receiptDraft';
import { discardReceiptDraft } from '../../features/shipments/receiptThunks';
import { useReceiptDraft } from '../../features/shipments/useReceiptDraft';
import { useShipment } from '../../features/shipments/useShipment';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import type { StackScreenProps } from '../../navigation/routes';
import { SHIPMENT_NOT_FOUND } from '../shipments/shipmentNotFound';
import { ReceiveForm } from './ReceiveForm';

export function ReceiveScreen({ route }: StackScreenProps<'Receive'>) {
  const { shipmentId } = route.params;
  const dispatch = useAppDispatch();
  const confirm = useConfirmation();
  const { query } = useShipment(shipmentId);
  const draft = useReceiptDraft(shipmentId);

  const [clearCount] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Start over?',
      message: 'This clears the quantities, notes and photos that you have not submitted.',
      confirmLabel: 'Clear count',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardReceiptDraft(shipmentId, draft));
    }
  });

  const clearButton = (
    <IconButton
      icon="restart"
      label="Start over"
      variant="header"
      isDisabled={listCounts(draft).length === 0}
      onPress={clearCount}
    />
  );

  return (
    <Screen title="Receive" actions={clearButton}>
      <QueryView query={query} skeleton={<ListSkeleton />} notFound={SHIPMENT_NOT_FOUND}>
        {shipment => <ReceiveForm shipment={shipment} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
