import { SHIPMENT_STATUSES } from '../../domain/shipmentStatus';
import { findShipmentsByBarcode } from '../../features/shipments/findShipmentsByBarcode';
import type { ScanHandler } from '../../hooks/scanning/scanResult';
import { useAppDispatch } from '../../hooks/useAppDispatch';

/** Opens the shipment that a label identifies, and offers a choice if it identifies several. */
export function useShipmentScanHandler(openShipment: (shipmentId: string) => void): ScanHandler {
  const dispatch = useAppDispatch();
  return async barcode => {
    const shipments = await dispatch(findShipmentsByBarcode(barcode));
    const [firstShipment] = shipments;
    if (firstShipment === undefined) {
      return { status: 'notFound', title: 'Shipment not found at this site', detail: barcode.text };
    }
    if (shipments.length === 1) {
      openShipment(firstShipment.id);
      return { status: 'matched', title: `Shipment ${firstShipment.number}` };
    }
    return {
      status: 'matched',
      title: 'Which shipment is it?',
      choices: shipments.map(({ id, number, supplierName, status }) => ({
        key: id,
        title: number,
        subtitle: `${supplierName} · ${SHIPMENT_STATUSES[status].label}`,
        icon: SHIPMENT_STATUSES[status].icon,
        onSelect: () => openShipment(id),
      })),
    };
  };
}
