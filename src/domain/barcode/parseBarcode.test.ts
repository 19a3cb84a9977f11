import fc from 'fast-check';
import { parseBarcode } from './parseBarcode';

const GS = '\u001d';
const RS = '\u001e';
const EOT = '\u0004';
const GTIN = '00036000291452';
const SSCC = '106141411234567897';

describe('cleaning', () => {
  it.each([']C1BIN-1', ']d2BIN-1', ']Q3BIN-1', `${GS}BIN-1`, 'BIN-1\r\n', 'BIN-1\t', ' BIN-1 '])(
    'removes what the scanner added to %j',
    scannedText => {
      expect(parseBarcode(scannedText).text).toBe('BIN-1');
    },
  );

  it('offers plain text as a part number with its case and leading zeros', () => {
    expect(parseBarcode('00ab-12').partNumbers).toEqual(['00ab-12']);
  });

  it('offers no candidates for empty text', () => {
    expect(parseBarcode(']C1')).toEqual({ text: '', trackingNumbers: [], partNumbers: [] });
  });
});

describe('tracking numbers', () => {
  it.each([
    ['spaces and lower case', '1z 999 aa1 01 2345 6784', '1Z999AA10123456784'],
    ['34-digit FedEx label', '1001921334250001000300779017972697', '779017972697'],
    ['22-digit FedEx Ground label', '9612019123456789012343', '123456789012343'],
    ['32-digit FedEx label', '31234567890123457000111122223014', '700011112222'],
    ['USPS label', '420787459400111206206406260787', '9400111206206406260787'],
    ['USPS label with GS', `42078745${GS}9400111206206406260787`, '9400111206206406260787'],
    ['USPS label with ZIP+4', '4207874512349400111206206406260787', '9400111206206406260787'],
  ])('finds the number in text with %s', (_, scannedText, expected) => {
    expect(parseBarcode(scannedText).trackingNumbers).toContain(expected);
  });

  it('offers 12 digits both as a tracking number and as a GTIN', () => {
    expect(parseBarcode('036000291452')).toMatchObject({
      trackingNumbers: ['036000291452'],
      gtin: GTIN,
    });
  });
});

describe('GTINs', () => {
  it.each([
    ['UPC-A', '036000291452', GTIN],
    ['EAN-13', ']E00036000291452', GTIN],
    ['ITF-14', GTIN, GTIN],
    ['EAN-8', '96385074', '00000096385074'],
    ['UPC-E', '04252614', '00042100005264'],
    ['GS1 element string', `01${GTIN}10LOT7`, GTIN],
    ['printed GS1 text', `(01) ${GTIN} (10) LOT7`, GTIN],
    ['GS1 Digital Link', `https://id.example.com/01/${GTIN}/10/LOT7`, GTIN],
    ['GS1 Composite', ']E00036000291452|]e010LOT7', GTIN],
  ])('reads %s as 14 digits', (_, scannedText, expected) => {
    expect(parseBarcode(scannedText).gtin).toBe(expected);
  });

  it.each(['036000291453', ']C10100036000291453'])('rejects the check digit of %s', scannedText => {
    expect(parseBarcode(scannedText).gtin).toBeUndefined();
  });
});

describe('GS1 labels', () => {
  it.each([`]C100${SSCC}`, `00${SSCC}`, SSCC])('reads the SSCC of %s', scannedText => {
    expect(parseBarcode(scannedText).sscc).toBe(SSCC);
  });

  it.each([
    `]d201${GTIN}3024`,
    `]C102${GTIN}3724${GS}10LOT7`,
    `01${GTIN}1727123110LOT7${GS}3024`,
    `https://id.example.com/01/${GTIN}?30=24`,
  ])('reads the quantity of %j', scannedText => {
    expect(parseBarcode(scannedText).quantity).toBe(24);
  });

  it('reads the part number and the purchase order', () => {
    expect(parseBarcode(`]d2240SFP-10G${GS}400PO-77`)).toMatchObject({
      partNumbers: expect.arrayContaining(['SFP-10G']),
      purchaseOrder: 'PO-77',
    });
  });

  it('reads no quantity from a part number that begins with 30', () => {
    expect(parseBarcode('301245').quantity).toBeUndefined();
  });
});

describe('supplier labels', () => {
  const eciaFields = ['[)>' + RS + '06', 'P555-ND', '1PSFP-10G', 'KPO-77', '1K9', 'Q12' + RS + EOT];

  it.each([
    ['ECIA', eciaFields.join(GS)],
    ['older Mouser', ['>[)>06', 'KPO-77', '1PSFP-10G', 'Q12'].join(GS)],
    ['TME Data Matrix', 'PT-1 1PSFP-10G Q12 KPO-77'],
    ['TME QR', 'QTY:12 PN:T-1 PO:5/1 CPO:PO-77 MPN:SFP-10G'],
    ['LCSC', '{pbn:PICK1,on:PO-77,pc:C1,pm:SFP-10G,qty:12,mc:}'],
  ])('reads the %s format', (_, scannedText) => {
    expect(parseBarcode(scannedText)).toMatchObject({
      partNumbers: expect.arrayContaining(['SFP-10G']),
      quantity: 12,
      purchaseOrder: 'PO-77',
    });
  });

  it("offers the manufacturer's part number before the supplier's", () => {
    expect(parseBarcode(eciaFields.join(GS)).partNumbers.slice(0, 2)).toEqual([
      'SFP-10G',
      '555-ND',
    ]);
  });

  it('guesses no quantity when the separators are lost', () => {
    expect(parseBarcode('[)>06P555-ND1PSFP-10GQ1211ZPICK').quantity).toBeUndefined();
  });

  it.each(['Q0', 'Q-3', 'Q1.5', 'Q123456789'])('ignores the quantity field %s', field => {
    expect(parseBarcode(`[)>${RS}06${GS}1PSFP-10G${GS}${field}`).quantity).toBeUndefined();
  });

  it('reads a linear barcode that holds only the 1P field', () => {
    expect(parseBarcode('1PSFP-10G').partNumbers).toEqual(['SFP-10G', '1PSFP-10G']);
  });
});

describe('any string', () => {
  const syntaxFragment = fc.constantFrom(
    ...[GS, RS, EOT, ' ', ']C1', ']d2', '|]e0', '[)>', '06', '1P', 'Q', 'K', '00', '01', '30'],
    ...['420', '96', '(', ')', 'https://', '/01/', '?30=', '%', '{pbn:', '}', 'QTY:1 PN:', GTIN],
  );
  const anyText = fc.string({
    unit: fc.oneof(syntaxFragment, fc.string({ unit: 'binary' }), fc.nat().map(String)),
  });
  const parameters = { seed: 20270110, numRuns: 5000 };

  it('is parsed without an exception', () => {
    fc.assert(
      fc.property(anyText, text => {
        expect(() => parseBarcode(text)).not.toThrow();
      }),
      parameters,
    );
  });

  it('gives no empty candidate', () => {
    fc.assert(
      fc.property(anyText, text => {
        const { trackingNumbers, partNumbers } = parseBarcode(text);
        expect([...trackingNumbers, ...partNumbers]).not.toContain('');
      }),
      parameters,
    );
  });
});
