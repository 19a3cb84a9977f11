import { createOrder, createOrderLine, createProduct } from '../../../dev/testing/factories';
import { buildOrderDocument } from './buildOrderDocument';

const NAMES = { organizationName: 'Northgate', siteName: 'Ashburn Campus' };
const SUPPLIER = { id: 'rackwell', name: 'Rackwell / West' };

function createOrderWithTwoSuppliers() {
  const railLine = createOrderLine(createProduct({ partNumber: 'RAIL-2U' }), undefined, {
    supplierId: SUPPLIER.id,
    supplierName: SUPPLIER.name,
    amount: '45.50',
  });
  const opticLine = createOrderLine(createProduct({ partNumber: 'SFP-10G-SR' }));
  return createOrder({ lines: [opticLine, railLine], total: '145.50' });
}

it('prints markup in any field as text', () => {
  const markup = '<img src=x onerror=alert(1)>';
  const product = createProduct({
    name: markup,
    partNumber: markup,
    manufacturer: markup,
    supplierSku: markup,
  });
  const order = createOrder({
    lines: [createOrderLine(product, undefined, { supplierName: markup })],
    poNumber: markup,
    shipToAddress: markup,
    createdByName: markup,
  });

  const { html } = buildOrderDocument({ order, organizationName: markup, siteName: markup });

  expect(html).not.toContain('<img');
  expect(html).toContain('&#60;img src=x onerror=alert(1)&#62;');
});

it("leaves other suppliers' lines and the order total out of a supplier's copy", () => {
  const order = createOrderWithTwoSuppliers();

  const { html } = buildOrderDocument({ ...NAMES, order, supplier: SUPPLIER });

  expect(html).toContain('RAIL-2U');
  expect(html).not.toMatch(/SFP-10G-SR|Fiberline|145\.50/);
});

it('tells the supplier not to ship a cancelled order', () => {
  const { html } = buildOrderDocument({ ...NAMES, order: createOrder({ status: 'cancelled' }) });

  expect(html).toContain('This order was cancelled');
});

it('keeps path separators out of the file name', () => {
  const order = createOrderWithTwoSuppliers();

  const { fileName } = buildOrderDocument({ ...NAMES, order, supplier: SUPPLIER });

  expect(fileName).toBe('Order-IAD1-1001-Rackwell-West.pdf');
});
