import { formatCount } from '../../domain/formatQuantity';
import { applyCount, getUncountedQuantity } from '../../domain/receiving/lineRules';
import { getLineCount, type LineCount } from '../../domain/receiving/receiptDraft';
import { addToCounts, changeCount } from '../../features/shipments/receiptThunks';
import { useReceiptDraft } from '../../features/shipments/useReceiptDraft';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useToast } from '../../hooks/useToast';
import type { Shipment, ShipmentLine } from '../../services/generated';
import { useErrorToast } from './useErrorToast';

export function useCountActions(shipment: Shipment) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runWithErrorToast = useErrorToast();
  const draft = useReceiptDraft(shipment.id);

  async function receiveAll() {
    const additions = shipment.lines
      .map(line => ({
        line,
        quantity: getUncountedQuantity(applyCount(line, getLineCount(draft, line))),
      }))
      .filter(({ quantity }) => quantity > 0);
    const removals = additions.map(({ line, quantity }) => ({ line, quantity: -quantity }));
    await dispatch(addToCounts(shipment.id, additions));
    showToast({
      message: `${formatCount(additions.length, 'line')} counted in full`,
      action: {
        label: 'Undo',
        onPress: () => runWithErrorToast(() => dispatch(addToCounts(shipment.id, removals))),
      },
    });
  }

  return {
    receiveAll: () => runWithErrorToast(receiveAll),
    changeCount: (line: ShipmentLine, changes: Partial<LineCount>) =>
      runWithErrorToast(() => dispatch(changeCount(shipment.id, line, changes))),
  };
}
