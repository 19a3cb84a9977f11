import fc from 'fast-check';
import { EditLedger } from '../../../dev/testing/sync/EditLedger';
import { setUpBackend, type SimulatedSite } from '../../../dev/testing/sync/setUpBackend';
import { SimulatedBuyer, type Resolution } from '../../../dev/testing/sync/SimulatedBuyer';
import { selectQueueEntries } from '../../features/queue/queueSelectors';
import { toFailure } from '../../services/AppError';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 12);
const SEED = Number(process.env.SYNC_SEED ?? 1);
/** Shrinking a failing scenario replays it hundreds of times, so it is done only on demand. */
const IS_SHRINKING = process.env.SYNC_SHRINK === '1';
const TIMEOUT_MS = (IS_SHRINKING ? RUN_COUNT + 1_000 : RUN_COUNT) * 60_000;
const MAXIMUM_SETTLING_ROUND_COUNT = 10;

/** The app shows these to the user and changes nothing. Any other error fails the test. */
const REFUSAL_CODES = [
  'already_sent',
  'cart_has_conflicts',
  'cart_outdated',
  'network_unreachable',
];

const { createSite, openDevice, stopDevices } = setUpBackend();

interface World {
  site: SimulatedSite;
  buyer: SimulatedBuyer;
  raisePrice(): Promise<void>;
}

interface Action {
  name: string;
  weight: number;
  run(world: World): Promise<void> | void;
}

// Three allocations in two lines are few enough for the devices to collide all the time.
const ALLOCATION_NUMBERS = [
  [1, 1],
  [1, 2],
  [2, 1],
] as const;
const RESOLUTIONS: Resolution[] = ['mine', 'theirs', 'typed'];

const ACTIONS: Action[] = [
  ...ALLOCATION_NUMBERS.flatMap(([product, unit]): Action[] => [
    {
      name: `edit ${product}/${unit}`,
      weight: 6,
      run: ({ site, buyer }) => buyer.edit(site.getAllocation(product, unit), false),
    },
    {
      name: `remove ${product}/${unit}`,
      weight: 2,
      run: ({ site, buyer }) => buyer.edit(site.getAllocation(product, unit), true),
    },
  ]),
  ...RESOLUTIONS.map((resolution): Action => ({
    name: `resolve to ${resolution}`,
    weight: 3,
    run: ({ buyer }) => buyer.resolve(resolution),
  })),
  { name: 'submit the cart', weight: 7, run: ({ buyer }) => buyer.submit(2) },
  { name: 'submit one line', weight: 3, run: ({ buyer }) => buyer.submit(1) },
  { name: 'withdraw', weight: 2, run: ({ buyer }) => buyer.withdraw() },
  { name: 'return to cart', weight: 4, run: ({ buyer }) => buyer.returnFailedOrders() },
  { name: 'connect and sync', weight: 14, run: ({ buyer }) => buyer.sync() },
  { name: 'fetch', weight: 5, run: ({ buyer }) => buyer.fetch() },
  { name: 'send, lose the response', weight: 5, run: ({ buyer }) => buyer.sendAndLoseResponse() },
  { name: 'send, hold the response', weight: 5, run: ({ buyer }) => buyer.sendAndHoldResponse() },
  { name: 'disconnect', weight: 2, run: ({ buyer }) => buyer.device.network.disconnect() },
  { name: 'restart', weight: 3, run: ({ buyer }) => buyer.restart() },
  { name: 'raise a price', weight: 1, run: ({ raisePrice }) => raisePrice() },
];

const actionArbitrary = fc.oneof(
  ...ACTIONS.map(({ name, weight }) => ({ arbitrary: fc.constant(name), weight })),
);
const stepArbitrary = fc.tuple(fc.constantFrom(0, 1, 2), actionArbitrary);
const scenarioArbitrary = fc.array(stepArbitrary, { maxLength: 150, size: 'max' });

async function runAction(name: string, world: World) {
  try {
    await ACTIONS.find(action => action.name === name)?.run(world);
  } catch (error) {
    if (!REFUSAL_CODES.includes(toFailure(error).code)) {
      throw error;
    }
  }
}

function hasOpenWork({ device }: SimulatedBuyer): boolean {
  const entries = Object.values(selectQueueEntries(device.state));
  return device.conflicts.length > 0 || entries.some(entry => entry.status !== 'accepted');
}

/** Everyone reconnects, returns their failed orders to the cart and accepts what teammates did. */
async function syncUntilConverged(buyers: SimulatedBuyer[]) {
  for (let round = 0; round < MAXIMUM_SETTLING_ROUND_COUNT && buyers.some(hasOpenWork); round++) {
    for (const buyer of buyers) {
      await buyer.sync();
      await buyer.resolve('theirs');
      await buyer.returnFailedOrders();
    }
  }
  await Promise.all(buyers.map(buyer => buyer.sync()));
}

function describeCart(items: { productId: string; storageUnitId: string; quantity: number }[]) {
  return items.map(item => `${item.productId}/${item.storageUnitId}: ${item.quantity}`).sort();
}

async function checkScenario(steps: [number, string][]) {
  const site = await createSite();
  const ledger = new EditLedger();
  const users = [site.buyer, site.teammate, site.administrator];
  const devices = await Promise.all(users.map(user => openDevice(user)));
  const buyers = devices.map(device => new SimulatedBuyer(device, ledger));

  for (const [stepIndex, [deviceIndex, name]] of steps.entries()) {
    const raisePrice = () => site.importCatalog({ products: [{ unitPrice: `${11 + stepIndex}` }] });
    await runAction(name, { site, buyer: buyers[deviceIndex]!, raisePrice });
  }
  await syncUntilConverged(buyers);

  const allocations = await site.fetchCartAllocations();
  const orders = await site.fetchOrders();
  expect(buyers.filter(hasOpenWork).length).toBe(0);
  for (const device of devices) {
    expect(describeCart(device.cartItems)).toEqual(describeCart(allocations));
  }
  expect(orders.map(order => order.clientRequestId).sort()).toEqual(
    buyers.flatMap(buyer => [...buyer.orderIds]).sort(),
  );
  expect({
    lost: ledger.listLostQuantities(allocations, orders),
    duplicated: ledger.listDuplicatedQuantities(allocations, orders),
  }).toEqual({ lost: [], duplicated: [] });
}

it(
  'three devices converge, lose no edit unannounced and order nothing twice',
  () =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario).afterEach(stopDevices), {
      numRuns: RUN_COUNT,
      seed: SEED,
      endOnFailure: !IS_SHRINKING,
    }),
  TIMEOUT_MS,
);
