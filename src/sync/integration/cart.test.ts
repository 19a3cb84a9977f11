import { loseResponse } from '../../../dev/testing/sync/FaultyNetwork';
import { setUpBackend } from '../../../dev/testing/sync/setUpBackend';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { selectRefusedEdits } from '../../features/cart/cartSelectors';
import { editCart, refreshCart, resolveConflicts } from '../../features/cart/cartThunks';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { selectUnsentWork } from '../../features/queue/queueSelectors';
import { createEntryId } from '../queueEntry';

const { createSite, openDevice } = setUpBackend();

/** Two devices that both show one allocation of quantity 5. */
async function openSharedCart() {
  const site = await createSite();
  const allocation = site.getAllocation(1, 1);
  const teammate = await openDevice(site.teammate);
  await teammate.setQuantity(allocation, 5);
  await teammate.sync();
  return { site, allocation, teammate, buyer: await openDevice(site.buyer) };
}

/** The buyer changes the allocation offline, and reconnects after the teammate changed it too. */
async function createConflict(quantities: { mine: number; theirs: number }) {
  const cart = await openSharedCart();
  cart.buyer.network.disconnect();
  await cart.buyer.setQuantity(cart.allocation, quantities.mine);
  await cart.teammate.setQuantity(cart.allocation, quantities.theirs);
  await cart.teammate.sync();
  await cart.buyer.sync();
  return cart;
}

describe('40 allocations made offline, then a restart', () => {
  async function allocateOffline() {
    const site = await createSite({ units: Array(40).fill({}) });
    const buyer = await openDevice(site.buyer);
    buyer.network.disconnect();
    for (let unitNumber = 1; unitNumber <= 40; unitNumber += 1) {
      await buyer.setQuantity(site.getAllocation(1, unitNumber), 3);
    }
    await buyer.restart();
    return { site, buyer };
  }

  it('still shows them, as pending', async () => {
    const { buyer } = await allocateOffline();

    expect(buyer.cartItems.filter(item => item.isPending)).toHaveLength(40);
  });

  it('writes each of them once on reconnecting', async () => {
    const { site, buyer } = await allocateOffline();

    await buyer.sync();

    expect(await site.fetchCartAllocations()).toMatchObject(
      Array(40).fill({ quantity: 3, version: 1 }),
    );
    expect(selectUnsentWork(buyer.state).cartEditCount).toBe(0);
  });

  it('applies the other 39 when one conflicts', async () => {
    const { site, buyer } = await allocateOffline();
    const teammate = await openDevice(site.teammate);
    await teammate.setQuantity(site.getAllocation(1, 7), 9);
    await teammate.sync();

    await buyer.sync();

    const allocations = await site.fetchCartAllocations();
    expect(allocations.filter(allocation => allocation.quantity === 3)).toHaveLength(39);
    expect(buyer.conflicts).toMatchObject([
      { ...site.getAllocation(1, 7), quantity: 3, theirs: { quantity: 9 } },
    ]);
  });
});

describe('a lost response to a cart edit', () => {
  async function loseEditResponse() {
    const cart = await openSharedCart();
    cart.buyer.network.addFault(/^PUT/, loseResponse);
    await cart.buyer.setQuantity(cart.allocation, 6);
    await cart.buyer.sync();
    return cart;
  }

  it("does not make the user's next edit conflict with their own write", async () => {
    const { site, allocation, buyer } = await loseEditResponse();

    await buyer.setQuantity(allocation, 7);
    await buyer.sync();

    expect(buyer.conflicts).toEqual([]);
    expect(await site.fetchCartAllocations()).toMatchObject([{ quantity: 7 }]);
  });

  it("does not let the user's next edit overwrite a teammate's", async () => {
    const { allocation, buyer, teammate } = await loseEditResponse();
    await teammate.sync();
    await teammate.setQuantity(allocation, 20);
    await teammate.sync();
    await buyer.dispatch(refreshCart());

    await buyer.setQuantity(allocation, 7);
    await buyer.sync();

    expect(buyer.conflicts).toMatchObject([{ quantity: 7, theirs: { quantity: 20 } }]);
  });
});

describe('a pending edit of an allocation that a teammate ordered', () => {
  async function editOrderedAllocation() {
    const cart = await openSharedCart();
    await cart.buyer.setQuantity(cart.allocation, 8);
    await cart.teammate.submitCart();
    await cart.teammate.sync();
    await cart.buyer.sync();
    return cart;
  }

  it("becomes a conflict that names the teammate's order", async () => {
    const { site, buyer } = await editOrderedAllocation();

    const [order] = await site.fetchOrders();
    expect(buyer.conflicts).toMatchObject([{ theirs: { orderNumber: order?.number } }]);
  });

  it('is neither put back into the shared cart nor ordered again', async () => {
    const { site, buyer } = await editOrderedAllocation();

    await expect(buyer.submitCart()).rejects.toMatchObject({ code: 'cart_has_conflicts' });
    expect(await site.fetchCartAllocations()).toEqual([]);
  });
});

describe('conflicts', () => {
  it.each([
    ['an edit against an edit', { mine: 6, theirs: 7 }],
    ['a removal against an edit', { mine: 0, theirs: 7 }],
    ['an edit against a removal', { mine: 6, theirs: 0 }],
  ])('reports %s', async (_name, { mine, theirs }) => {
    const { buyer } = await createConflict({ mine, theirs });

    expect(buyer.conflicts).toMatchObject([
      { quantity: mine, theirs: { quantity: theirs, updatedByName: 'Luis Ortega' } },
    ]);
  });

  it('reports none when both chose the same quantity', async () => {
    const { buyer } = await createConflict({ mine: 7, theirs: 7 });

    expect(buyer.conflicts).toEqual([]);
  });

  it('keeps a conflict across a restart', async () => {
    const { buyer } = await createConflict({ mine: 6, theirs: 7 });

    await buyer.restart();

    expect(buyer.conflicts).toHaveLength(1);
  });

  it.each([
    ['mine', 6],
    ['theirs', 7],
    ['a typed value', 13],
  ])('resolves to %s', async (_name, quantity) => {
    const { site, buyer } = await createConflict({ mine: 6, theirs: 7 });

    await buyer.dispatch(
      resolveConflicts(buyer.conflicts.map(conflict => ({ conflict, quantity }))),
    );
    await buyer.sync();

    expect(await site.fetchCartAllocations()).toMatchObject([{ quantity }]);
    expect(buyer.conflicts).toEqual([]);
  });

  it('asks again if the teammate changed the allocation while the resolver was open', async () => {
    const { allocation, buyer, teammate } = await createConflict({ mine: 6, theirs: 7 });
    const resolutions = buyer.conflicts.map(conflict => ({ conflict, quantity: 6 }));
    await teammate.setQuantity(allocation, 30);
    await teammate.sync();
    await buyer.sync();

    await buyer.dispatch(resolveConflicts(resolutions));
    await buyer.sync();

    expect(buyer.conflicts).toMatchObject([{ quantity: 6, theirs: { quantity: 30 } }]);
  });

  it("reports a teammate's change that arrived while the user was typing", async () => {
    const { allocation, buyer, teammate } = await openSharedCart();
    await teammate.setQuantity(allocation, 7);
    await teammate.sync();
    await buyer.sync();

    await buyer.dispatch(editCart([{ ...allocation, quantity: 12, seenQuantity: 5 }]));

    expect(buyer.conflicts).toMatchObject([{ quantity: 12, theirs: { quantity: 7 } }]);
  });
});

describe('with live sync running', () => {
  it("shows a teammate's edit and who made it", async () => {
    const { allocation, buyer, teammate } = await openSharedCart();
    buyer.startLiveSync();
    teammate.startLiveSync();

    await teammate.setQuantity(allocation, 11);

    await waitUntil(() => buyer.getQuantity(allocation) === 11);
    expect(Object.values(buyer.state.teammateEdits)).toMatchObject([{ editorName: 'Luis Ortega' }]);
  });

  it('sends its edits and fetches those it missed when a silent network returns', async () => {
    const { site, allocation, buyer, teammate } = await openSharedCart();
    buyer.startLiveSync();
    buyer.network.disconnect();
    await waitUntil(() => selectIsOffline(buyer.state));
    await buyer.setQuantity(site.getAllocation(2, 2), 4);
    await teammate.setQuantity(allocation, 11);
    await teammate.sync();

    buyer.network.isConnected = true;

    await waitUntil(() => selectUnsentWork(buyer.state).cartEditCount === 0);
    expect(buyer.getQuantity(allocation)).toBe(11);
    expect(await site.fetchCartAllocations()).toHaveLength(2);
  });
});

describe('an update with one product that the server does not have', () => {
  async function sendUnknownProduct() {
    const site = await createSite({ units: Array(4).fill({}) });
    const buyer = await openDevice(site.buyer);
    const unknownEdit = { ...site.getAllocation(1, 1), productId: createEntryId(), quantity: 2 };
    const validEdits = [1, 2, 3, 4].map(unitNumber => ({
      ...site.getAllocation(1, unitNumber),
      quantity: 3,
    }));
    await buyer.dispatch(editCart([...validEdits, unknownEdit]));
    await buyer.sync();
    return { site, buyer, unknownEdit };
  }

  it("keeps only that change, with the server's reason", async () => {
    const { buyer, unknownEdit } = await sendUnknownProduct();

    expect(selectRefusedEdits(buyer.state)).toMatchObject([
      { ...unknownEdit, errorCode: 'product_not_found' },
    ]);
  });

  it('applies the other changes', async () => {
    const { site } = await sendUnknownProduct();

    expect(await site.fetchCartAllocations()).toHaveLength(4);
  });
});
