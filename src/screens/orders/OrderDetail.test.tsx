import { screen, waitFor, within } from '@testing-library/react-native';
import { bin, optic } from '../../../dev/testing/cartScenarios';
import type { ServerRecords } from '../../../dev/testing/createTestServer';
import {
  createCartAllocation,
  createOrder,
  createOrderLine,
  createOrderProblem,
  createProduct,
} from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import type { Order, OrderProblem, OrderShipment } from '../../services/generated';

const SHIPMENT: OrderShipment = {
  id: '00000000-0000-4000-8000-000000000006',
  number: 'IAD1-1001-S1',
  supplierName: 'Fiberline Supply',
  carrier: 'UPS',
  trackingNumber: '1Z999AA10123456784',
  status: 'in_transit',
  eta: '2026-03-05',
};

async function openOrder(overrides: Partial<Order> = {}, records: Partial<ServerRecords> = {}) {
  const order = createOrder({ lines: [createOrderLine(optic, bin)], ...overrides });
  const app = await renderApp({
    products: [optic],
    storageUnits: [bin],
    orders: [order],
    ...records,
  });
  await app.navigate('OrderDetail', { orderId: order.id });
  await screen.findByLabelText('Cost summary');
  return app;
}

function createFailure(fields: Pick<OrderProblem, 'code'> & Partial<OrderProblem>): Partial<Order> {
  const problem = createOrderProblem({ productId: optic.id, ...fields });
  return { status: 'failed', failure: { code: problem.code, problems: [problem] } };
}

describe('an accepted order', () => {
  it('shows its costs', async () => {
    await openOrder({ subtotal: '100', tax: '8.25', freight: '45', total: '153.25' });

    expect(screen.getByLabelText('Cost summary')).toHaveTextContent(
      'Subtotal$100.00Tax$8.25Freight$45.00Total$153.25',
    );
  });

  it('shows where each line goes', async () => {
    await openOrder();

    const line = within(screen.getByLabelText('Optic'));
    expect(line.getByText('Building A · Cage 1 · B-01')).toBeOnTheScreen();
  });

  it("copies a shipment's tracking number", async () => {
    const { user, device } = await openOrder({ status: 'shipped', shipments: [SHIPMENT] });

    await user.press(screen.getByLabelText('Copy tracking number'));

    expect(device.services.clipboard.copyText).toHaveBeenCalledWith('1Z999AA10123456784');
  });

  it('starts a ticket about itself', async () => {
    const { user } = await openOrder();

    await user.press(screen.getByText('Report a problem'));

    expect(await screen.findByDisplayValue('Problem with order IAD1-1001')).toBeOnTheScreen();
  });
});

describe('Reorder', () => {
  it("adds the order's allocations to the cart", async () => {
    const { user } = await openOrder();

    await user.press(screen.getByText('Reorder'));

    expect(await screen.findByLabelText('Quantity of Optic in B-01')).toHaveDisplayValue('10');
  });

  it('keeps a quantity that the cart already has', async () => {
    const cartAllocations = [createCartAllocation(optic, bin, { quantity: 3 })];
    const { user } = await openOrder({}, { cartAllocations });

    await user.press(screen.getByText('Reorder'));

    expect(await screen.findByText('Nothing added. 1 already in the cart.')).toBeOnTheScreen();
  });

  it('leaves out a product that was removed', async () => {
    const { user } = await openOrder({}, { products: [{ ...optic, deleted: true }] });

    await user.press(screen.getByText('Reorder'));

    expect(await screen.findByText('Nothing added. 1 no longer available.')).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  const rail = createProduct({ supplierId: '00000000-0000-4000-8000-000000000007' });
  const linesOfTwoSuppliers = [
    createOrderLine(optic, bin),
    createOrderLine(rail, bin, { supplierName: 'Rackwell' }),
  ];

  it('opens the share sheet with the file', async () => {
    const { user, device } = await openOrder({ lines: linesOfTwoSuppliers });

    await user.press(screen.getByText('Export PDF'));

    await waitFor(() =>
      expect(device.services.shareSheet.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Order-IAD1-1001.pdf' }),
      ),
    );
  });

  it("offers each supplier's copy of an order with several suppliers", async () => {
    const { user, device } = await openOrder({ lines: linesOfTwoSuppliers });

    await user.press(screen.getByText("Export a supplier's copy"));
    await user.press(await screen.findByText('Rackwell'));

    expect(device.services.pdfRenderer.render).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Order-IAD1-1001-Rackwell.pdf' }),
    );
  });

  it("shows progress while a supplier's copy is built", async () => {
    const { user, device } = await openOrder({ lines: linesOfTwoSuppliers });
    device.services.pdfRenderer.render.mockReturnValue(new Promise(() => {}));

    await user.press(screen.getByText("Export a supplier's copy"));
    await user.press(await screen.findByText('Rackwell'));

    expect(await screen.findByLabelText('Exporting')).toBeOnTheScreen();
  });

  it('reports a failure to build the file', async () => {
    const { user, device } = await openOrder();
    device.services.pdfRenderer.render.mockRejectedValue(new Error('WebView crashed'));

    await user.press(screen.getByText('Export PDF'));

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  it('is unavailable offline', async () => {
    const { device } = await openOrder();

    device.setOnline(false);

    expect(await screen.findByText('Available when online')).toBeDisabled();
  });
});

describe('a failed order', () => {
  const priceRise = createFailure({
    code: 'price_changed',
    submittedPrice: '10.000000',
    currentPrice: '12.500000',
  });

  it('shows both prices after a price rise', async () => {
    await openOrder(priceRise);

    expect(screen.getByText('The price rose from $10.00 to $12.50.')).toBeOnTheScreen();
  });

  it("names the teammate's order that took its lines", async () => {
    await openOrder(
      createFailure({
        code: 'cart_already_ordered',
        orderNumber: 'IAD1-1000',
        updatedByName: 'Luis Ortega',
      }),
    );

    expect(screen.getByText('Luis Ortega already ordered this in IAD1-1000.')).toBeOnTheScreen();
  });

  it('returns its lines to the cart', async () => {
    const cartAllocations = [createCartAllocation(optic, bin, { quantity: 4 })];
    const { user } = await openOrder(priceRise, { cartAllocations });

    await user.press(screen.getByText('Return to cart'));

    expect(await screen.findByLabelText('Quantity of Optic in B-01')).toHaveDisplayValue('10');
  });

  describe('with a line that a teammate has ordered', () => {
    async function returnToCart() {
      const ordered = {
        quantity: 0,
        version: 2,
        orderId: createOrder().id,
        orderNumber: 'IAD1-1000',
      };
      const cartAllocations = [createCartAllocation(optic, bin, ordered)];
      const app = await openOrder(priceRise, { cartAllocations });
      await app.user.press(screen.getByText('Return to cart'));
      await screen.findByText('1 item not returned');
      return app;
    }

    it('does not return the line', async () => {
      await returnToCart();

      expect(screen.getByText('The cart is empty')).toBeOnTheScreen();
    });

    it("lists the line in the cart with the teammate's order", async () => {
      await returnToCart();

      expect(screen.getByText('B-01 · Already ordered in IAD1-1000')).toBeOnTheScreen();
    });

    it('removes that list on Dismiss', async () => {
      const { user } = await returnToCart();

      await user.press(screen.getByLabelText('Dismiss'));

      await waitFor(() => expect(screen.queryByText('1 item not returned')).toBeNull());
    });
  });
});
