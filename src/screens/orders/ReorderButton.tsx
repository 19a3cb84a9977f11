import { Button } from '../../components';
import { formatCount } from '../../domain/formatQuantity';
import { planReorder } from '../../domain/reorder';
import { useCartLines } from '../../features/cart/cartHooks';
import { useProductsById, useStorageUnitsById } from '../../features/catalog/catalogHooks';
import { useCartEditing } from '../../hooks/useCartEditing';
import { useToast } from '../../hooks/useToast';
import { useOpenTab } from '../../navigation/useOpenTab';
import type { OrderLine } from '../../services/generated';

function formatOutcome(plan: ReturnType<typeof planReorder>): string {
  const { additions, inCartCount, unavailableCount } = plan;
  const sentences = [
    additions.length > 0 ? `Added ${formatCount(additions.length, 'item')}.` : 'Nothing added.',
    inCartCount > 0 && `${inCartCount} already in the cart.`,
    unavailableCount > 0 && `${unavailableCount} no longer available.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function ReorderButton({ lines }: { lines: OrderLine[] }) {
  const openTab = useOpenTab();
  const showToast = useToast();
  const { applyEditsWithUndo } = useCartEditing();
  const cartLines = useCartLines();
  const productsById = useProductsById(lines.map(line => line.productId));
  const unitsById = useStorageUnitsById(
    lines.flatMap(line => line.allocations.map(allocation => allocation.storageUnitId)),
  );

  async function reorderLines() {
    const plan = planReorder(lines, { productsById, unitsById, cartLines });
    if (plan.additions.length === 0) {
      showToast({ tone: 'info', message: formatOutcome(plan) });
      return;
    }
    const edits = plan.additions.map(addition => ({ ...addition, seenQuantity: 0 }));
    await applyEditsWithUndo(edits, formatOutcome(plan));
    openTab('Cart');
  }

  return <Button label="Reorder" variant="secondary" className="grow" onPress={reorderLines} />;
}
