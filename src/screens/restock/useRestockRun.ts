import { useRef, useState } from 'react';
import { editCart } from '../../features/cart/cartThunks';
import { assignProduct, loadRestockPlans, restockUnit } from '../../features/stock/stockThunks';
import type { ScanResult } from '../../hooks/scanning/scanResult';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import type { StorageUnit } from '../../services/generated';
import { describeRestock } from './describeRestock';

export interface ScannedUnit {
  /** As it was when it was scanned. */
  unit: StorageUnit;
  /** The unit's cart quantity before the scan, which Undo restores. */
  previousQuantity: number;
}

/** The units scanned since the screen opened, newest first. */
export function useRestockRun(onUnitScanned: (index: number) => void) {
  const dispatch = useAppDispatch();
  const [rows, setRows] = useState<ScannedUnit[]>([]);
  const [focusedUnitId, setFocusedUnitId] = useState<string>();
  // A scan can be handled before the previous one has rendered.
  const latestRows = useRef(rows);

  function saveRows(nextRows: ScannedUnit[]) {
    latestRows.current = nextRows;
    setRows(nextRows);
  }

  function removeRow(unit: StorageUnit) {
    saveRows(latestRows.current.filter(row => row.unit.id !== unit.id));
  }

  async function addUnit(unit: StorageUnit): Promise<ScanResult> {
    const plan = await dispatch(restockUnit(unit));
    removeRow(unit);
    saveRows([{ unit, previousQuantity: plan?.edit.seenQuantity ?? 0 }, ...latestRows.current]);
    onUnitScanned(0);
    return plan
      ? describeRestock(unit, plan)
      : {
          status: 'warning',
          title: `${unit.unitCode} has no part yet`,
          detail: 'Choose one below',
        };
  }

  function scanUnit(unit: StorageUnit): ScanResult | Promise<ScanResult> {
    setFocusedUnitId(unit.id);
    const index = latestRows.current.findIndex(row => row.unit.id === unit.id);
    if (index === -1) {
      return addUnit(unit);
    }
    onUnitScanned(index);
    return { status: 'matched', title: `${unit.unitCode} is already in the list` };
  }

  async function chooseProduct(unit: StorageUnit, productId: string) {
    await dispatch(assignProduct(unit.id, productId));
    await addUnit({ ...unit, productId });
  }

  async function undoScan({ unit, previousQuantity }: ScannedUnit) {
    const plans = await dispatch(loadRestockPlans([unit]));
    await dispatch(editCart(plans.map(plan => ({ ...plan.edit, quantity: previousQuantity }))));
    removeRow(unit);
  }

  return { rows, focusedUnitId, scanUnit, chooseProduct, undoScan };
}
