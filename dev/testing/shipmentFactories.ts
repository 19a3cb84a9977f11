import { randomUUID } from 'node:crypto';
import type {
  Receipt,
  ReceiptLine,
  Shipment,
  ShipmentAllocation,
  ShipmentLine,
} from '../../src/services/generated';
import { SITE_ID, SUPPLIER_ID, TIMESTAMP, USER_ID } from './factories';

export function createShipmentAllocation(
  overrides: Partial<ShipmentAllocation> = {},
): ShipmentAllocation {
  return {
    id: randomUUID(),
    storageUnitId: randomUUID(),
    building: 'Building A',
    module: 'Cage 2',
    unitCode: 'B-014',
    quantity: 20,
    receivedQuantity: 0,
    ...overrides,
  };
}

export function createShipmentLine(overrides: Partial<ShipmentLine> = {}): ShipmentLine {
  return {
    id: randomUUID(),
    productId: randomUUID(),
    name: '10G SR transceiver',
    partNumber: 'SFP-10G-SR',
    manufacturer: 'Cisco',
    supplierSku: null,
    gtin: null,
    packQuantity: 1,
    expectedQty: 20,
    receivedQty: 0,
    damagedQuantity: 0,
    isClosedShort: false,
    note: null,
    allocations: [createShipmentAllocation()],
    ...overrides,
  };
}

export function createReceipt(
  line: ShipmentLine,
  lineOverrides: Partial<ReceiptLine> = {},
  overrides: Partial<Receipt> = {},
): Receipt {
  return {
    id: randomUUID(),
    clientRequestId: randomUUID(),
    receivedAt: TIMESTAMP,
    createdBy: USER_ID,
    createdByName: 'Maya Okafor',
    reversedAt: null,
    reversedByName: null,
    lines: [
      {
        shipmentLineId: line.id,
        quantity: line.receivedQty,
        damagedQuantity: line.damagedQuantity,
        isClosedShort: line.isClosedShort,
        note: line.note,
        imageKeys: [],
        ...lineOverrides,
      },
    ],
    ...overrides,
  };
}

export function createShipment(overrides: Partial<Shipment> = {}): Shipment {
  return {
    id: randomUUID(),
    siteId: SITE_ID,
    number: 'IAD1-00001-S1',
    orderId: randomUUID(),
    orderNumber: 'IAD1-00001',
    supplierId: SUPPLIER_ID,
    supplierName: 'Fiberline Supply',
    carrier: 'FedEx',
    trackingNumber: '779017972697',
    sscc: null,
    status: 'in_transit',
    eta: '2026-03-02',
    arrivedAt: null,
    createdAt: TIMESTAMP,
    lines: [createShipmentLine()],
    receipts: [],
    ...overrides,
  };
}
