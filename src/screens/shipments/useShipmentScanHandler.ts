import { formatBarcode } from '../../domain/barcode/formatBarcode';
import { openMatches } from '../../hooks/scanning/openMatches';
import type { ScanHandler } from '../../hooks/scanning/scanResult';
import { useShipmentFinder } from './useShipmentFinder';

export function useShipmentScanHandler(openShipment: (shipmentId: string) => void): ScanHandler {
  const findShipments = useShipmentFinder(openShipment);
  return async barcode =>
    openMatches(await findShipments(barcode), barcode) ?? {
      status: 'notFound',
      title: 'Shipment not found at this site',
      detail: formatBarcode(barcode),
    };
}
