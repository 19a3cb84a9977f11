import { loseResponse } from '../../../dev/testing/sync/FaultyNetwork';
import { setUpBackend } from '../../../dev/testing/sync/setUpBackend';
import { returnOrderToCart, withdrawOrder } from '../../features/orders/orderThunks';
import { retryQueue } from '../../features/queue/drainQueue';

const { createSite, openDevice, queueOrder } = setUpBackend();

describe('two buyers who submit the same cart, one of them offline', () => {
  async function submitTwice() {
    const site = await createSite();
    const teammate = await openDevice(site.teammate);
    await teammate.setQuantity(site.getAllocation(1, 1), 5);
    await teammate.sync();
    const buyer = await openDevice(site.buyer);
    buyer.network.disconnect();
    await buyer.setQuantity(site.getAllocation(2, 2), 3);
    await buyer.submitCart();
    await teammate.submitCart();
    await teammate.sync();
    await buyer.sync();
    const placedOrders = (await site.fetchOrders()).filter(order => order.status === 'pending');
    return { site, buyer, teammate, placedOrders };
  }

  it('place one order, and the offline buyer sees which', async () => {
    const { buyer, placedOrders } = await submitTwice();

    expect(placedOrders).toHaveLength(1);
    expect(buyer.localOrders).toMatchObject([
      {
        status: 'failed',
        failure: { problems: [{ code: 'cart_already_ordered', orderId: placedOrders[0]?.id }] },
      },
    ]);
  });

  it('Return to cart restores only what the teammate did not order', async () => {
    const { site, buyer, placedOrders } = await submitTwice();

    const { alreadyOrdered } = await buyer.dispatch(returnOrderToCart(buyer.localOrders[0]!));

    expect(alreadyOrdered).toEqual([
      { ...site.getAllocation(1, 1), orderNumber: placedOrders[0]?.number },
    ]);
    expect(buyer.cartItems).toMatchObject([{ ...site.getAllocation(2, 2), quantity: 3 }]);
  });

  it('Return to cart does not restore an ordered line on top of a pending removal', async () => {
    const { site, buyer, teammate } = await submitTwice();
    const allocation = site.getAllocation(1, 1);
    await teammate.setQuantity(allocation, 9);
    await teammate.sync();
    await buyer.sync();
    await buyer.setQuantity(allocation, 0);

    await buyer.dispatch(returnOrderToCart(buyer.localOrders[0]!));

    expect(buyer.getQuantity(allocation)).toBe(0);
  });
});

describe('a price that rises while the order is queued', () => {
  async function failOrder() {
    const queued = await queueOrder();
    await queued.site.importCatalog({ products: [{ unitPrice: '12.50' }] });
    await queued.buyer.sync();
    return { ...queued, failedOrder: queued.buyer.localOrders[0]! };
  }

  it('fails the order, showing both prices', async () => {
    const { failedOrder } = await failOrder();

    const [problem] = failedOrder.failure?.problems ?? [];
    expect(problem?.code).toBe('price_changed');
    expect([problem?.submittedPrice, problem?.currentPrice].map(Number)).toEqual([10, 12.5]);
  });

  it('loses nothing: the returned lines can be ordered at the new price', async () => {
    const { site, buyer, failedOrder } = await failOrder();
    await buyer.restart();

    await buyer.dispatch(returnOrderToCart(failedOrder));
    await buyer.submitCart();
    await buyer.sync();

    expect(await site.fetchOrders()).toMatchObject([
      { status: 'failed' },
      { status: 'pending', total: '62.50' },
    ]);
  });

  it('returns the lines only once', async () => {
    const { buyer, failedOrder } = await failOrder();
    await buyer.dispatch(returnOrderToCart(failedOrder));

    await expect(buyer.dispatch(returnOrderToCart(failedOrder))).rejects.toMatchObject({
      code: 'already_returned',
    });
  });
});

describe('withdrawing', () => {
  it('puts the lines back, however often the queue was drained without a signal', async () => {
    const { allocation, buyer, clientRequestId } = await queueOrder();
    buyer.network.disconnect();
    await buyer.restart();
    await buyer.dispatch(retryQueue());

    await buyer.dispatch(withdrawOrder(clientRequestId));

    expect(buyer.localOrders).toEqual([]);
    expect(buyer.getQuantity(allocation)).toBe(5);
  });

  it('is refused once the server may have the order', async () => {
    const { buyer, clientRequestId } = await queueOrder();
    buyer.network.addFault(/^POST/, loseResponse);
    await buyer.dispatch(retryQueue());

    await expect(buyer.dispatch(withdrawOrder(clientRequestId))).rejects.toMatchObject({
      code: 'already_sent',
    });
  });

  it('keeps and reports a quantity that the user entered after the order', async () => {
    const { allocation, buyer, clientRequestId } = await queueOrder();
    await buyer.setQuantity(allocation, 2);

    const { editedSince } = await buyer.dispatch(withdrawOrder(clientRequestId));

    expect(editedSince).toMatchObject([allocation]);
    expect(buyer.getQuantity(allocation)).toBe(2);
  });
});
