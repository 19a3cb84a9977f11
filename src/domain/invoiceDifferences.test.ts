import {
  createInvoice,
  createInvoiceLine,
  createOverbilledLine,
} from '../../dev/testing/supportFactories';
import { createInvoicePrefill, describeLineDifferences } from './invoiceDifferences';

describe('describeLineDifferences', () => {
  it.each([
    [{ quantityDifference: 5 }, ['5 more billed than received']],
    [{ quantityDifference: -5 }, []],
    [{ priceDifference: '0.0042' }, ['$0.0042 above the ordered price of $10.00']],
    [{ priceDifference: '-1.50' }, ['$1.50 below the ordered price of $10.00']],
  ])('describes %j', (comparison, expected) => {
    expect(describeLineDifferences(createInvoiceLine(comparison), 'USD')).toEqual(expected);
  });
});

describe('createInvoicePrefill', () => {
  it('lists only the flagged lines', () => {
    const invoice = createInvoice({ lines: [createInvoiceLine(), createOverbilledLine()] });

    expect(createInvoicePrefill(invoice).message).toBe(
      "Invoice GX-4471 from Tristate Cable doesn't match our records:\n" +
        '• SFP-10G-SR: ordered 25, received 20, billed 25. 5 more billed than received.',
    );
  });

  it('leaves the message to the user when nothing is flagged', () => {
    expect(createInvoicePrefill(createInvoice()).message).toBeUndefined();
  });
});
