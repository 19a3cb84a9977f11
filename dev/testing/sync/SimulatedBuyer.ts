import { refreshCart, resolveConflicts } from '../../../src/features/cart/cartThunks';
import { syncCatalog } from '../../../src/features/catalog/syncCatalog';
import {
  returnOrderToCart,
  submitOrder,
  withdrawOrder,
} from '../../../src/features/orders/orderThunks';
import { retryQueue } from '../../../src/features/queue/drainQueue';
import { listOrderAllocations, type OrderView } from '../../../src/sync/orderView';
import type { AllocationReference } from '../../../src/sync/serverCart';
import type { EditLedger } from './EditLedger';
import { loseResponse } from './FaultyNetwork';
import type { SimulatedDevice } from './SimulatedDevice';

const WRITE_REQUEST = /^(PUT|POST)/;

export type Resolution = 'mine' | 'theirs' | 'typed';

/** A user's actions on one device. Each records in the ledger what the user entered and saw. */
export class SimulatedBuyer {
  /** The `clientRequestId` of each order that showed as Queued and was not withdrawn. */
  readonly orderIds = new Set<string>();
  private deliverHeldResponse: (() => Promise<void>) | null = null;

  constructor(
    readonly device: SimulatedDevice,
    private readonly ledger: EditLedger,
  ) {}

  async edit(allocation: AllocationReference, isRemoval: boolean): Promise<void> {
    const shownQuantity = this.device.getQuantity(allocation);
    const quantity = isRemoval ? 0 : this.ledger.createQuantity();
    await this.device.setQuantity(allocation, quantity);
    this.ledger.recordEdit(quantity, [shownQuantity]);
  }

  async submit(lineCount: number): Promise<void> {
    const lines = (await this.device.getCartLines()).slice(0, lineCount);
    this.orderIds.add(await this.device.dispatch(submitOrder(lines)));
  }

  async resolve(resolution: Resolution): Promise<void> {
    for (const conflict of this.device.conflicts) {
      const choices = { mine: conflict.quantity, theirs: conflict.theirs.quantity };
      const quantity = resolution === 'typed' ? this.ledger.createQuantity() : choices[resolution];
      await this.device.dispatch(resolveConflicts([{ conflict, quantity }]));
      this.ledger.recordEdit(quantity, Object.values(choices));
      if (resolution === 'mine') {
        this.ledger.reassert(quantity);
      }
    }
  }

  async withdraw(): Promise<void> {
    const order = this.device.localOrders.find(({ status }) => status === 'queued');
    if (order) {
      const { editedSince } = await this.device.dispatch(withdrawOrder(order.clientRequestId));
      this.orderIds.delete(order.clientRequestId);
      this.releaseAllocations(order, editedSince);
    }
  }

  async returnFailedOrders(): Promise<void> {
    for (const order of this.device.localOrders.filter(({ status }) => status === 'failed')) {
      const { editedSince, alreadyOrdered } = await this.device.dispatch(returnOrderToCart(order));
      this.releaseAllocations(order, [...editedSince, ...alreadyOrdered]);
    }
  }

  async fetch(): Promise<void> {
    await this.device.dispatch(refreshCart());
    await this.device.dispatch(syncCatalog());
  }

  async sync(): Promise<void> {
    await this.deliverHeldResponse?.();
    await this.device.sync();
  }

  async sendAndLoseResponse(): Promise<void> {
    await this.deliverHeldResponse?.();
    this.device.network.addFault(WRITE_REQUEST, loseResponse);
    await this.device.dispatch(retryQueue());
    this.device.network.clearFaults();
  }

  /** Lets the server handle the next write, and keeps its response in flight until the next send. */
  async sendAndHoldResponse(): Promise<void> {
    await this.deliverHeldResponse?.();
    await new Promise<void>(resolveSend => {
      this.device.network.addFault(WRITE_REQUEST, async forward => {
        const response = await forward();
        return new Promise(resolveResponse => {
          this.deliverHeldResponse = () => {
            this.deliverHeldResponse = null;
            resolveResponse(response);
            return drain;
          };
          resolveSend();
        });
      });
      const drain = this.device.dispatch(retryQueue()).then(resolveSend);
    });
    this.device.network.clearFaults();
  }

  async restart(): Promise<void> {
    await this.device.restart();
    // The killed app can no longer act on the response; delivering it only ends its timeout.
    void this.deliverHeldResponse?.();
  }

  private releaseAllocations(order: OrderView, references: AllocationReference[]): void {
    for (const { productId, storageUnitId, quantity } of listOrderAllocations(order)) {
      if (
        references.some(
          item => item.productId === productId && item.storageUnitId === storageUnitId,
        )
      ) {
        this.ledger.release(quantity);
      }
    }
  }
}
