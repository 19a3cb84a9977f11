import type { CartConflict } from '../../features/cart/cartSelectors';

export type ConflictChoice = { side: 'mine' | 'theirs' } | { side: 'typed'; quantity: number };

/** Includes the teammate's version, so a choice lapses if they change the allocation again. */
export function getConflictKey({ productId, storageUnitId, theirs }: CartConflict): string {
  return `${productId} ${storageUnitId} ${theirs.version}`;
}

/** Only an allocation that was ordered has a default, which keeps it from being ordered twice. */
export function getDefaultChoice({ theirs }: CartConflict): ConflictChoice | undefined {
  return theirs.orderId ? { side: 'theirs' } : undefined;
}

export function getChosenQuantity(conflict: CartConflict, choice: ConflictChoice): number {
  if (choice.side === 'typed') {
    return choice.quantity;
  }
  return choice.side === 'mine' ? conflict.quantity : conflict.theirs.quantity;
}
