import { formatBarcode } from '../../domain/barcode/formatBarcode';
import { formatQuantity } from '../../domain/formatQuantity';
import { applyCount } from '../../domain/receiving/lineRules';
import { type LineMatch, matchesBarcode, matchLines } from '../../domain/receiving/matchBarcode';
import { getLineCount } from '../../domain/receiving/receiptDraft';
import { addToCounts } from '../../features/shipments/receiptThunks';
import { useShipment } from '../../features/shipments/useShipment';
import type { ScanHandler, ScanResult } from '../../hooks/scanning/scanResult';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useErrorToast } from '../../hooks/useErrorToast';

/** Counts each scanned part into the shipment's draft. */
export function useReceiveScanHandler(
  shipmentId: string,
  onCounted?: (lineId: string) => void,
): ScanHandler {
  const dispatch = useAppDispatch();
  const runWithErrorToast = useErrorToast();
  const shipment = useShipment(shipmentId).query.currentData;

  async function countMatch({ line, quantity }: LineMatch): Promise<ScanResult> {
    const draft = await dispatch(addToCounts(shipmentId, [{ line, quantity }]));
    onCounted?.(line.id);
    const { receivedQty, expectedQty } = applyCount(line, getLineCount(draft, line));
    const isOver = receivedQty > expectedQty;
    const total = `${formatQuantity(receivedQty)} of ${formatQuantity(expectedQty)}`;
    const undoScan = () =>
      runWithErrorToast(() => dispatch(addToCounts(shipmentId, [{ line, quantity: -quantity }])));
    return {
      status: isOver ? 'warning' : 'matched',
      title: `+${formatQuantity(quantity)} ${line.partNumber}`,
      detail: isOver ? `${total}, more than expected` : total,
      // The row's stepper takes back a single piece in one tap.
      action: quantity > 1 ? { label: 'Undo', onPress: undoScan } : undefined,
    };
  }

  function offerMatches(matches: LineMatch[]): ScanResult {
    return {
      status: 'warning',
      title: 'Which part is it?',
      choices: matches.map(match => ({
        key: match.line.id,
        title: match.line.name,
        subtitle: `${match.line.manufacturer} · ${match.line.partNumber}`,
        icon: 'package-variant',
        onSelect: () => runWithErrorToast(() => countMatch(match)),
      })),
    };
  }

  return barcode => {
    const matches = matchLines(shipment?.lines ?? [], barcode);
    const [firstMatch] = matches;
    if (firstMatch) {
      return matches.length === 1 ? countMatch(firstMatch) : offerMatches(matches);
    }
    if (shipment && matchesBarcode(shipment, barcode)) {
      return { status: 'warning', title: "That's the shipping label", detail: 'Scan a part next.' };
    }
    return { status: 'notFound', title: 'Not in this shipment', detail: formatBarcode(barcode) };
  };
}
