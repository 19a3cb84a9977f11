import type { CartAllocation, Order } from '../../../src/services/generated';

/**
 * Follows every quantity that a user entered. Each edit gets a quantity that no other edit has, so a
 * number in the server's cart or in an order identifies the edit that it came from.
 */
export class EditLedger {
  private lastQuantity = 0;
  private readonly acknowledged = new Set<number>();
  /** A user saw these and replaced them, or was told that they did not apply. */
  private readonly released = new Set<number>();
  /** A user chose these in the resolver, over what the server had; once for each choice. */
  private readonly reasserted: number[] = [];

  createQuantity(): number {
    this.lastQuantity += 1;
    return this.lastQuantity;
  }

  /** The device confirmed `quantity`, which the user entered while seeing `replacedQuantities`. */
  recordEdit(quantity: number, replacedQuantities: number[]): void {
    if (quantity > 0) {
      this.acknowledged.add(quantity);
    }
    replacedQuantities.filter(other => other !== quantity).forEach(other => this.release(other));
  }

  release(quantity: number): void {
    this.released.add(quantity);
  }

  reassert(quantity: number): void {
    this.released.delete(quantity);
    this.reasserted.push(quantity);
  }

  /** Lists the confirmed edits that are in neither the cart nor an order, unknown to any user. */
  listLostQuantities(allocations: CartAllocation[], orders: Order[]): number[] {
    const kept = new Set(listQuantities(allocations, orders));
    return [...this.acknowledged].filter(
      quantity => !kept.has(quantity) && !this.released.has(quantity),
    );
  }

  /** Lists the edits that were ordered twice, or were ordered and are in the cart again. */
  listDuplicatedQuantities(allocations: CartAllocation[], orders: Order[]): number[] {
    const quantities = listQuantities(allocations, orders);
    const count = (list: number[], quantity: number) =>
      list.filter(other => other === quantity).length;
    return quantities.filter(
      quantity => count(quantities, quantity) > 1 + count(this.reasserted, quantity),
    );
  }
}

function listQuantities(allocations: CartAllocation[], orders: Order[]): number[] {
  const orderedAllocations = orders
    .filter(order => order.status !== 'failed')
    .flatMap(order => order.lines.flatMap(line => line.allocations));
  return [...allocations, ...orderedAllocations].map(allocation => allocation.quantity);
}
