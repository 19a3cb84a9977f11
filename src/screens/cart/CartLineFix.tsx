import { useState } from 'react';
import { Banner } from '../../components';
import { MoqBanner } from '../../components/cart/MoqBanner';
import { UnitPickerSheet } from '../../components/stock/UnitPickerSheet';
import { getMoqTopUp, type CartLineProblem } from '../../domain/cartRules';
import { formatQuantity } from '../../domain/formatQuantity';
import type { CartLine } from '../../features/cart/cartSelectors';
import { useCartEditing } from '../../hooks/useCartEditing';
import type { StorageUnit } from '../../services/generated';

function MoqFix({ line, moq }: { line: CartLine; moq: number }) {
  const { applyEdits } = useCartEditing();

  function topUpLine() {
    const topUp = getMoqTopUp(line.allocations, moq);
    if (topUp) {
      const { storageUnitId, quantity } = topUp;
      void applyEdits([{ productId: line.productId, storageUnitId, quantity }]);
    }
  }

  return <MoqBanner moq={moq} onTopUp={topUpLine} />;
}

function RemovedUnitFix({ line, storageUnitId }: { line: CartLine; storageUnitId: string }) {
  const { applyEditsWithUndo } = useCartEditing();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { productId, allocations } = line;
  const findAllocation = (id: string) => allocations.find(other => other.storageUnitId === id);
  const source = findAllocation(storageUnitId);

  function moveQuantity(unit: StorageUnit) {
    const movedQuantity = source?.quantity ?? 0;
    const seenQuantity = findAllocation(unit.id)?.quantity ?? 0;
    return applyEditsWithUndo(
      [
        { productId, storageUnitId, quantity: 0, seenQuantity: movedQuantity },
        { productId, storageUnitId: unit.id, quantity: seenQuantity + movedQuantity, seenQuantity },
      ],
      `Moved ${formatQuantity(movedQuantity)} to ${unit.unitCode}`,
    );
  }

  return (
    <>
      <Banner
        tone="warning"
        message={`${source?.storageUnit?.unitCode ?? 'This unit'} was removed from the site.`}
        action={{ label: 'Change unit', onPress: () => setIsPickerOpen(true) }}
      />
      <UnitPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={moveQuantity}
      />
    </>
  );
}

interface CartLineFixProps {
  line: CartLine;
  problem: CartLineProblem;
  onRemoveLine(): void;
}

/** States the line's problem, with the one action that solves it. */
export function CartLineFix({ line, problem, onRemoveLine }: CartLineFixProps) {
  switch (problem.code) {
    case 'below_moq':
      return <MoqFix line={line} moq={problem.moq} />;
    case 'storage_unit_unavailable':
      return <RemovedUnitFix line={line} storageUnitId={problem.storageUnitId} />;
    case 'product_unavailable':
      return (
        <Banner
          tone="warning"
          message="This product was removed from the catalog."
          action={{ label: 'Remove', onPress: onRemoveLine }}
        />
      );
  }
}
