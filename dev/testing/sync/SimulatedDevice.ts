import {
  selectCartConflicts,
  selectCartItems,
  selectCartLines,
  selectCartQuantity,
} from '../../../src/features/cart/cartSelectors';
import { editCart, refreshCart } from '../../../src/features/cart/cartThunks';
import { loadCatalogRows } from '../../../src/features/catalog/catalogLookups';
import { selectLocalOrders } from '../../../src/features/orders/orderSelectors';
import { submitOrder } from '../../../src/features/orders/orderThunks';
import { retryQueue } from '../../../src/features/queue/drainQueue';
import { signIn } from '../../../src/features/session/sessionThunks';
import { refreshSites, switchSite } from '../../../src/features/sites/sitesThunks';
import { refreshSite } from '../../../src/features/sync/refreshSite';
import { startSync } from '../../../src/features/sync/startSync';
import type { Services } from '../../../src/platform/services';
import { api } from '../../../src/services/api';
import type { SignInResult } from '../../../src/services/generated';
import { createStore, type AppStore } from '../../../src/store';
import type { AllocationReference } from '../../../src/sync/serverCart';
import { waitUntil } from '../waitUntil';
import { FaultyNetwork } from './FaultyNetwork';

export interface DeviceUser {
  session: SignInResult;
  mainSiteId: string;
}

/** What outlives the app's process. */
interface Hardware {
  services: Services;
  isStorageFull: boolean;
}

/** One run of the app. After `kill`, whatever it still attempts reaches neither disk nor server. */
async function launchApp(hardware: Hardware, isConnected: boolean) {
  const { storage } = hardware.services;
  const network = new FaultyNetwork();
  network.isConnected = isConnected;
  let isKilled = false;

  function write(operation: () => Promise<void>) {
    if (isKilled) {
      return new Promise<void>(() => {});
    }
    return hardware.isStorageFull
      ? Promise.reject(new Error('database or disk is full'))
      : operation();
  }

  const store = await createStore({
    ...hardware.services,
    network,
    storage: {
      ...storage,
      setItem: (key, value) => write(() => storage.setItem(key, value)),
      setMany: entries => write(() => storage.setMany(entries)),
    },
  });

  function kill() {
    isKilled = true;
    network.disconnect();
    // This cancels RTK Query's timers, which would keep Jest running.
    store.dispatch(api.util.resetApiState());
  }

  return { store, network, kill };
}

/**
 * The app's real store and sync code on SQLite, without screens, against the real server. Nothing
 * is sent or fetched until a test asks for it, unless the test calls `startLiveSync`.
 */
export class SimulatedDevice {
  private stopLiveSync = () => {};

  private constructor(
    readonly hardware: Hardware,
    private app: Awaited<ReturnType<typeof launchApp>>,
  ) {}

  static async launch(services: Services) {
    const hardware = { services, isStorageFull: false };
    return new SimulatedDevice(hardware, await launchApp(hardware, true));
  }

  get dispatch(): AppStore['dispatch'] {
    return this.app.store.dispatch;
  }

  get state() {
    return this.app.store.getState();
  }

  get network() {
    return this.app.network;
  }

  get conflicts() {
    return selectCartConflicts(this.state);
  }

  get localOrders() {
    return selectLocalOrders(this.state);
  }

  get cartItems() {
    return [...selectCartItems(this.state).values()].flat();
  }

  /** Resolves once the user's main site is chosen, and its catalog and cart are saved. */
  async signIn({ session, mainSiteId }: DeviceUser): Promise<void> {
    await this.dispatch(signIn(session));
    await this.dispatch(refreshSites());
    await this.switchSite(mainSiteId);
  }

  async switchSite(siteId: string): Promise<void> {
    this.dispatch(switchSite(siteId));
    await this.dispatch(refreshSite());
    // redux-persist saves the choice on a timer, and a restart must find it.
    const { storage } = this.hardware.services;
    await waitUntil(async () => {
      const savedState = JSON.parse((await storage.getItem('persist:sites')) ?? '{}');
      return savedState.chosenIds === JSON.stringify(this.state.sites.chosenIds);
    });
  }

  startLiveSync(): void {
    this.stopLiveSync = startSync(this.app.store);
  }

  stop(): void {
    this.stopLiveSync();
    this.app.kill();
  }

  async restart(): Promise<void> {
    const { isConnected } = this.network;
    this.stop();
    this.app = await launchApp(this.hardware, isConnected);
  }

  /** Connects, sends the queue and then fetches the cart. */
  async sync(): Promise<void> {
    this.network.isConnected = true;
    await this.dispatch(retryQueue());
    await this.dispatch(refreshCart());
  }

  getQuantity({ productId, storageUnitId }: AllocationReference): number {
    return selectCartQuantity(this.state, productId, storageUnitId);
  }

  setQuantity(allocation: AllocationReference, quantity: number): Promise<void> {
    return this.dispatch(editCart([{ ...allocation, quantity }]));
  }

  async getCartLines() {
    const products = this.cartItems.map(item => item.productId);
    const storageUnits = this.cartItems.map(item => item.storageUnitId);
    await this.dispatch(loadCatalogRows({ products, storageUnits }));
    return selectCartLines(this.state);
  }

  /** Resolves with the order's `clientRequestId`. */
  async submitCart(): Promise<string> {
    return this.dispatch(submitOrder(await this.getCartLines()));
  }
}
