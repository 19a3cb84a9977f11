import type { ParsedBarcode } from '../../domain/barcode/parseBarcode';
import { SHIPMENT_STATUSES } from '../../domain/shipmentStatus';
import { findShipmentsByBarcode } from '../../features/shipments/findShipmentsByBarcode';
import type { ScanChoice } from '../../hooks/scanning/scanResult';
import { useAppDispatch } from '../../hooks/useAppDispatch';

/** Finds the shipments that a label identifies, each as a choice that opens it. */
export function useShipmentFinder(openShipment: (shipmentId: string) => void) {
  const dispatch = useAppDispatch();
  return async (barcode: ParsedBarcode): Promise<ScanChoice[]> => {
    const shipments = await dispatch(findShipmentsByBarcode(barcode));
    return shipments.map(shipment => ({
      key: shipment.id,
      title: `Shipment ${shipment.number}`,
      subtitle: `${shipment.carrier} · ${SHIPMENT_STATUSES[shipment.status].label}`,
      icon: 'truck-outline',
      onSelect: () => openShipment(shipment.id),
    }));
  };
}
