import { createShipment, createShipmentLine } from '../../../dev/testing/shipmentFactories';
import { parseBarcode } from '../barcode/parseBarcode';
import { matchesBarcode, matchesSearch, matchLines } from './matchBarcode';

describe('matchLines', () => {
  const line = createShipmentLine({
    partNumber: 'SFP-10G-SR',
    supplierSku: 'FL-2210',
    gtin: '00036000291452',
    packQuantity: 6,
  });
  const lines = [createShipmentLine({ partNumber: 'SFP-10G-LR' }), line];

  it.each([
    ['a UPC-A code as one pack', '036000291452', 6],
    ['the same code with 13 digits', '0036000291452', 6],
    ['a GS1 label as its count of packs', ']C102000360002914523704', 24],
    ['a part number without punctuation as one piece', 'sfp10gsr', 1],
    ['a SKU as one piece', 'FL-2210', 1],
    ['a supplier label as its quantity', '[)>\x1e06\x1d1PSFP-10G-SR\x1dQ25\x1e\x04', 25],
  ])('counts %s', (_, text, quantity) => {
    expect(matchLines(lines, parseBarcode(text))).toEqual([{ line, quantity }]);
  });

  it('does not match a part of a part number', () => {
    expect(matchLines(lines, parseBarcode('SFP-10G'))).toEqual([]);
  });
});

describe('matchesBarcode', () => {
  it.each([
    [{ trackingNumber: '779017972697' }, '1001921334250001000300779017972697'],
    [{ trackingNumber: '9400 1112 0620 6406 2607 87' }, '420787459400111206206406260787'],
    [{ trackingNumber: '9400111206206406260787' }, '42078745\x1d9400111206206406260787'],
    [{ trackingNumber: '420787459400111206206406260787' }, '9400111206206406260787'],
    [{ sscc: '006141411234567890' }, ']C100006141411234567890'],
    [{ number: 'IAD1-00007-S2' }, 'iad1-00007-s2'],
    [{ orderNumber: 'IAD1-00007' }, '[)>\x1e06\x1dKIAD1-00007\x1d1PX\x1e\x04'],
  ])('finds the shipment with %j by %j', (fields, text) => {
    expect(matchesBarcode(createShipment(fields), parseBarcode(text))).toBe(true);
  });

  it('does not match a part of a tracking number', () => {
    const shipment = createShipment({ trackingNumber: '779017972697' });

    expect(matchesBarcode(shipment, parseBarcode('7790179'))).toBe(false);
  });
});

it.each([
  ['7790 179', true],
  ['fiberline', true],
  ['sfp10g', true],
  ['copper', false],
])('matches the search "%s": %s', (search, expected) => {
  expect(matchesSearch(createShipment(), search)).toBe(expected);
});
