import { useRef, useState } from 'react';
import {
  assignProduct,
  isAddable,
  loadRestockPlans,
  recountAndRestock,
  restockUnit,
} from '../../features/stock/stockThunks';
import type { ScanResult } from '../../hooks/scanning/scanResult';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useCartEditing } from '../../hooks/useCartEditing';
import type { StorageUnit } from '../../services/generated';
import type { AllocationEdit } from '../../sync/cartEdits';
import { describeRestock } from './describeRestock';

/** The units scanned since the screen opened, newest first, each as it was when it was scanned. */
export function useRestockRun(onUnitScanned: (index: number) => void) {
  const dispatch = useAppDispatch();
  const { applyEdits } = useCartEditing();
  const [units, setUnits] = useState<StorageUnit[]>([]);
  const [focusedUnitId, setFocusedUnitId] = useState<string>();
  // A scan can be handled before the previous one has rendered.
  const latestUnits = useRef(units);
  // By unit. Undo leaves an allocation alone unless this run has changed it.
  const undoEdits = useRef(new Map<string, AllocationEdit>());

  function saveUnits(nextUnits: StorageUnit[]) {
    latestUnits.current = nextUnits;
    setUnits(nextUnits);
  }

  function listOtherUnits(unit: StorageUnit) {
    return latestUnits.current.filter(other => other.id !== unit.id);
  }

  function focusUnit(unit: StorageUnit, index: number) {
    setFocusedUnitId(unit.id);
    onUnitScanned(index);
  }

  function recordEdit(edit: Required<AllocationEdit>) {
    const quantity = undoEdits.current.get(edit.storageUnitId)?.quantity ?? edit.seenQuantity;
    undoEdits.current.set(edit.storageUnitId, { ...edit, quantity, seenQuantity: edit.quantity });
  }

  async function addUnit(unit: StorageUnit): Promise<ScanResult> {
    const plan = await dispatch(restockUnit(unit));
    if (plan && isAddable(plan)) {
      recordEdit(plan.edit);
    }
    saveUnits([unit, ...listOtherUnits(unit)]);
    focusUnit(unit, 0);
    return describeRestock(unit, plan);
  }

  function scanUnit(unit: StorageUnit): ScanResult | Promise<ScanResult> {
    const index = latestUnits.current.findIndex(other => other.id === unit.id);
    if (index === -1) {
      return addUnit(unit);
    }
    focusUnit(unit, index);
    return { status: 'matched', title: `${unit.unitCode} is already in the list` };
  }

  async function chooseProduct(unit: StorageUnit, productId: string) {
    await dispatch(assignProduct(unit.id, productId));
    await addUnit({ ...unit, productId });
  }

  async function editQuantity(edit: Required<AllocationEdit>) {
    if (await applyEdits([edit])) {
      recordEdit(edit);
    }
  }

  async function countUnit(unit: StorageUnit, onHand: number) {
    const plans = await dispatch(loadRestockPlans([{ ...unit, onHand }]));
    await dispatch(recountAndRestock(unit, onHand));
    plans.forEach(plan => recordEdit(plan.edit));
  }

  async function undoScan(unit: StorageUnit) {
    const edit = undoEdits.current.get(unit.id);
    if (edit === undefined || (await applyEdits([edit]))) {
      undoEdits.current.delete(unit.id);
      saveUnits(listOtherUnits(unit));
    }
  }

  return { units, focusedUnitId, scanUnit, chooseProduct, editQuantity, countUnit, undoScan };
}
