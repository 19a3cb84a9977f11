import type { WarehouseDefinition } from '../../dev/fixtures/warehouse';

const HALL = { building: 'Building A', module: 'Optics cage' };

export const OPTIC = {
  partNumber: 'SFP-10G-SR',
  name: '10GBASE-SR SFP+ transceiver',
  manufacturer: 'Cisco',
  unitPrice: '18.50',
  moq: 10,
};
export const CAGE_NUT = { partNumber: 'CN-M6', name: 'M6 cage nut', unitPrice: '0.0542', moq: 500 };
export const LONG_PRODUCT = {
  partNumber: 'QDD-400G-ZRP-S-0001-EXTENDED-TEMPERATURE',
  name: '400G QSFP-DD coherent ZR+ tunable transceiver with extended temperature range, high transmit power and five-year advance replacement',
  unitPrice: '12849.99',
  supplier: 'Meridian Optical Networks International',
};

/** One part, stocked in `unitCount` units whose barcodes count from BIN-1. */
export function defineManyUnits(unitCount: number): WarehouseDefinition {
  const units = Array.from({ length: unitCount }, () => ({ partNumber: OPTIC.partNumber }));
  return { products: [OPTIC], units };
}

/** Ordinary parts, and one with a long name, a long location and a large price. */
export const BUYER_WAREHOUSE = {
  site: { name: 'Ashburn Campus', taxRate: '6', freightFee: '45', blanketPoRemaining: '25000' },
  products: [OPTIC, CAGE_NUT, LONG_PRODUCT],
  units: [
    { ...HALL, barcode: 'OPTIC-1', unitCode: 'D01-1', kind: 'drawer', partNumber: 'SFP-10G-SR' },
    { ...HALL, barcode: 'OPTIC-2', unitCode: 'D01-2', onHand: 41, partNumber: 'SFP-10G-SR' },
    { ...HALL, barcode: 'OPTIC-3', unitCode: 'D01-3', onHand: 50, partNumber: 'SFP-10G-SR' },
    { barcode: 'NUT', unitCode: 'B04-2', module: 'Rack hardware', partNumber: 'CN-M6' },
    {
      barcode: 'LONG',
      building: 'North Campus Logistics Building',
      module: 'High-value secure cage 12',
      unitCode: 'VEND-NORTH-0012-A',
      kind: 'vending',
      restockTarget: 12_000,
      partNumber: LONG_PRODUCT.partNumber,
    },
  ],
} satisfies WarehouseDefinition;
