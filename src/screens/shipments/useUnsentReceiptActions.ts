import { useNavigation } from '@react-navigation/native';
import type { ReceiptEntry } from '../../features/shipments/receiptSelectors';
import {
  discardReceipt,
  resendReceipt,
  returnReceiptToDraft,
} from '../../features/shipments/receiptThunks';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import type { Shipment } from '../../services/generated';

export function useUnsentReceiptActions(shipment: Shipment, entry: ReceiptEntry) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirmation();

  const [resendCount] = useAsyncAction(() => dispatch(resendReceipt(entry, shipment)));

  const [editCount] = useAsyncAction(async () => {
    await dispatch(returnReceiptToDraft(entry, shipment));
    navigation.navigate('Receive', { shipmentId: shipment.id });
  });

  const [discardCount] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Discard your count?',
      message: 'Its quantities, notes and photos will not be recorded.',
      confirmLabel: 'Discard count',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardReceipt(entry));
    }
  });

  return { resendCount, editCount, discardCount };
}
