import { Button } from '../../components';
import { formatCount } from '../../domain/formatQuantity';
import { loadReorderPlan, type ReorderPlan } from '../../features/orders/loadReorderPlan';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCartEditing } from '../../hooks/useCartEditing';
import { useToast } from '../../hooks/useToast';
import { useOpenTab } from '../../navigation/useOpenTab';
import type { OrderLine } from '../../services/generated';

function formatOutcome(plan: ReorderPlan): string {
  const { additions, inCartCount, unavailableCount } = plan;
  const sentences = [
    additions.length > 0 ? `Added ${formatCount(additions.length, 'item')}.` : 'Nothing added.',
    inCartCount > 0 && `${inCartCount} already in the cart.`,
    unavailableCount > 0 && `${unavailableCount} no longer available.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function ReorderButton({ lines }: { lines: OrderLine[] }) {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const showToast = useToast();
  const { applyEditsWithUndo } = useCartEditing();

  const [reorderLines, isReordering] = useAsyncAction(async () => {
    const plan = await dispatch(loadReorderPlan(lines));
    if (plan.additions.length === 0) {
      showToast({ tone: 'info', message: formatOutcome(plan) });
      return;
    }
    const edits = plan.additions.map(addition => ({ ...addition, seenQuantity: 0 }));
    await applyEditsWithUndo(edits, formatOutcome(plan));
    openTab('Cart');
  });

  return (
    <Button
      label="Reorder"
      variant="secondary"
      className="grow"
      isLoading={isReordering}
      onPress={reorderLines}
    />
  );
}
