import type { Services } from '../../../src/platform/services';
import type { Cart, Order, PageOrderSummary } from '../../../src/services/generated';
import { startTestBackend, type TestBackend } from '../../fixtures/startTestBackend';
import { createWarehouse, importCatalog, type WarehouseDefinition } from '../../fixtures/warehouse';
import { createTestDevice } from '../createTestDevice';
import { TestServer } from '../TestServer';
import { SimulatedDevice, type DeviceUser } from './SimulatedDevice';

const DEFAULT_CATALOG = { products: [{}, {}], units: [{}, {}] };

/** Registers the Jest hooks that run the real server for a test file, and stop each test's devices. */
export function setUpBackend() {
  let backend: TestBackend;
  const devices: SimulatedDevice[] = [];

  function stopDevices() {
    devices.splice(0).forEach(device => device.stop());
  }

  beforeAll(async () => {
    backend = await startTestBackend();
  });
  afterEach(stopDevices);
  afterAll(() => backend.stop());

  async function openDevice(user: DeviceUser, overrides?: Partial<Services>) {
    const services = {
      ...createTestDevice(new TestServer()).services,
      configuration: { version: '1.0.0', defaultServerUrl: backend.serverUrl, isHttpAllowed: true },
      ...overrides,
    };
    const device = await SimulatedDevice.launch(services);
    devices.push(device);
    await device.signIn(user);
    return device;
  }

  /** Creates an organization of its own, by default with two products and two units. */
  async function createSite(definition: WarehouseDefinition = {}) {
    const warehouse = await createWarehouse(backend, { ...DEFAULT_CATALOG, ...definition });
    const { api } = warehouse.administrator;

    return {
      ...warehouse,

      /** The allocation of product PART-<productNumber> to unit BIN-<unitNumber>. */
      getAllocation: (productNumber: number, unitNumber: number, site = warehouse.site) => ({
        productId: site.getProduct(`PART-${productNumber}`).id,
        storageUnitId: site.getUnit(`BIN-${unitNumber}`).id,
      }),

      importCatalog: (catalog: Parameters<typeof importCatalog>[2]) =>
        importCatalog(backend, warehouse.site, catalog),

      /** Leaves out tombstones. */
      async fetchCartAllocations(site = warehouse.site) {
        const { allocations } = await api.get<Cart>(`/sites/${site.id}/cart`);
        return allocations.filter(allocation => allocation.quantity > 0);
      },

      /** Oldest first. */
      async fetchOrders(site = warehouse.site) {
        const { items } = await api.get<PageOrderSummary>(`/orders?siteId=${site.id}&limit=200`);
        return Promise.all(items.reverse().map(({ id }) => api.get<Order>(`/orders/${id}`)));
      },
    };
  }

  /** The buyer has queued an order of 5, and nothing has been sent. */
  async function queueOrder() {
    const site = await createSite();
    const allocation = site.getAllocation(1, 1);
    const buyer = await openDevice(site.buyer);
    await buyer.setQuantity(allocation, 5);
    return { site, allocation, buyer, clientRequestId: await buyer.submitCart() };
  }

  return { createSite, openDevice, queueOrder, stopDevices };
}

export type SimulatedSite = Awaited<ReturnType<ReturnType<typeof setUpBackend>['createSite']>>;
