import type { Shipment, ShipmentLine } from '../../services/generated';
import { getTrackingNumbers } from '../barcode/getTrackingNumbers';
import type { ParsedBarcode } from '../barcode/parseBarcode';

export interface LineMatch {
  line: ShipmentLine;
  /** The pieces that the scan stands for. */
  quantity: number;
}

function normalizeCode(text: string): string {
  return text.replace(/[\s\-_./]/g, '').toUpperCase();
}

/** A GTIN identifies a pack; a part number or a SKU identifies a piece. */
export function matchLines(lines: ShipmentLine[], barcode: ParsedBarcode): LineMatch[] {
  const labelQuantity = barcode.quantity || 1;
  const gtinLines = lines.filter(line => line.gtin === barcode.gtin);
  if (gtinLines.length > 0) {
    return gtinLines.map(line => ({ line, quantity: labelQuantity * line.packQuantity }));
  }
  const candidates = barcode.partNumbers.map(normalizeCode);
  return lines
    .filter(line =>
      [line.partNumber, line.supplierSku].some(
        code => code !== null && candidates.includes(normalizeCode(code)),
      ),
    )
    .map(line => ({ line, quantity: labelQuantity }));
}

/** The values of `barcode` that can be a tracking number, an SSCC, or a shipment or order number. */
export function listShipmentIdentifiers({ trackingNumbers, purchaseOrder }: ParsedBarcode) {
  return [...trackingNumbers, ...getTrackingNumbers(purchaseOrder ?? '')];
}

/** The saved tracking number may itself be the long form from a label. */
function listOwnIdentifiers(shipment: Shipment): string[] {
  const { trackingNumber, sscc, number, orderNumber } = shipment;
  return [trackingNumber, sscc ?? '', number, orderNumber].flatMap(getTrackingNumbers);
}

export function matchesBarcode(shipment: Shipment, barcode: ParsedBarcode): boolean {
  const candidates = listShipmentIdentifiers(barcode);
  return listOwnIdentifiers(shipment).some(identifier => candidates.includes(identifier));
}

/** Whether `search` is a part of an identifier, of the supplier's name, or of a line. */
export function matchesSearch(shipment: Shipment, search: string): boolean {
  const term = normalizeCode(search);
  return [
    ...listOwnIdentifiers(shipment),
    shipment.supplierName,
    ...shipment.lines.flatMap(line => [line.name, line.partNumber]),
  ].some(text => normalizeCode(text).includes(term));
}
