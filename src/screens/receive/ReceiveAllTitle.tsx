import { useState } from 'react';
import { SectionTitle } from '../../components';
import { applyCount, getUncountedQuantity } from '../../domain/receiving/lineRules';
import type { LineMatch } from '../../domain/receiving/matchBarcode';
import { getLineCount } from '../../domain/receiving/receiptDraft';
import { addToCounts } from '../../features/shipments/receiptThunks';
import { useReceiptDraft } from '../../features/shipments/useReceiptDraft';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Shipment } from '../../services/generated';

/** The list's title, with "Receive all", which turns into its own Undo. */
export function ReceiveAllTitle({ shipment }: { shipment: Shipment }) {
  const dispatch = useAppDispatch();
  const draft = useReceiptDraft(shipment.id);
  const [removals, setRemovals] = useState<LineMatch[]>([]);
  const additions = shipment.lines
    .map(line => ({
      line,
      quantity: getUncountedQuantity(applyCount(line, getLineCount(draft, line))),
    }))
    .filter(({ quantity }) => quantity > 0);

  const [receiveAll] = useAsyncAction(async () => {
    await dispatch(addToCounts(shipment.id, additions));
    setRemovals(additions.map(({ line, quantity }) => ({ line, quantity: -quantity })));
  });
  const [undoReceiveAll] = useAsyncAction(async () => {
    await dispatch(addToCounts(shipment.id, removals));
    setRemovals([]);
  });

  const undoAction = removals.length > 0 ? { label: 'Undo', onPress: undoReceiveAll } : undefined;
  return (
    <SectionTitle
      title={shipment.number}
      action={additions.length > 0 ? { label: 'Receive all', onPress: receiveAll } : undoAction}
    />
  );
}
