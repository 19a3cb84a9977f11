import { useState } from 'react';
import type { LineAllocation } from '../../domain/cartRules';
import { getRecommendedQuantity } from '../../domain/storageUnit';
import { useCartLine } from '../../features/cart/cartHooks';
import type { StorageUnit } from '../../services/generated';

interface RowEdit extends LineAllocation {
  /** The cart's quantity when the row was first edited, to detect a teammate's change. */
  seenQuantity: number;
  isRemoved: boolean;
}

/** A new object for each scan, so that a repeated scan scrolls to the row again. */
export interface RowFocus {
  storageUnitId: string;
  wasListed: boolean;
}

/** The product's cart line with the unsaved edits over it. Untouched rows follow teammates live. */
export function useAllocationRows(productId: string) {
  const savedRows = useCartLine(productId)?.allocations ?? [];
  const [edits, setEdits] = useState<ReadonlyMap<string, RowEdit>>(new Map());
  const [focus, setFocus] = useState<RowFocus | null>(null);

  const savedRowsById = new Map(savedRows.map(row => [row.storageUnitId, row]));
  const rows = [...new Map<string, LineAllocation>([...savedRowsById, ...edits]).values()].filter(
    row => !edits.get(row.storageUnitId)?.isRemoved,
  );
  const changes = [...edits.values()]
    .filter(edit => edit.quantity !== edit.seenQuantity)
    .map(({ storageUnitId, quantity, seenQuantity }) => ({
      productId,
      storageUnitId,
      quantity,
      seenQuantity,
    }));

  function editRow({ storageUnitId, storageUnit, quantity }: LineAllocation, isRemoved = false) {
    const savedQuantity = savedRowsById.get(storageUnitId)?.quantity ?? 0;
    setEdits(previous => {
      const seenQuantity = previous.get(storageUnitId)?.seenQuantity ?? savedQuantity;
      const edit = { storageUnitId, storageUnit, quantity, seenQuantity, isRemoved };
      return new Map(previous).set(storageUnitId, edit);
    });
  }

  /** Adds a row for the unit unless it has one, and focuses the row. */
  function addUnit(unit: StorageUnit): RowFocus {
    const wasListed = rows.some(row => row.storageUnitId === unit.id);
    if (!wasListed) {
      editRow({
        storageUnitId: unit.id,
        storageUnit: unit,
        quantity: getRecommendedQuantity(unit),
      });
    }
    const nextFocus = { storageUnitId: unit.id, wasListed };
    setFocus(nextFocus);
    return nextFocus;
  }

  return {
    rows,
    changes,
    focus,
    addUnit,
    setQuantity: (row: LineAllocation, quantity: number) => editRow({ ...row, quantity }),
    removeRow: (row: LineAllocation) => editRow({ ...row, quantity: 0 }, true),
  };
}
