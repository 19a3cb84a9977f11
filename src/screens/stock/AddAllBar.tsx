import { ActionBar, Button } from '../../components';
import { formatCount, formatQuantity } from '../../domain/formatQuantity';
import { isAddable, loadRestockPlans } from '../../features/stock/stockThunks';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCartEditing } from '../../hooks/useCartEditing';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useToast } from '../../hooks/useToast';
import { useOpenTab } from '../../navigation/useOpenTab';
import type { StorageUnit } from '../../services/generated';

interface AddAllBarProps {
  unitCount: number;
  loadUnits(): Promise<StorageUnit[]>;
}

export function AddAllBar({ unitCount, loadUnits }: AddAllBarProps) {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  // A tablet's list pane can be narrower than any phone.
  const isTablet = useIsTablet();
  const showToast = useToast();
  const { applyEditsWithUndo } = useCartEditing();

  const [addAll, isAdding] = useAsyncAction(async () => {
    const plans = await dispatch(loadRestockPlans(await loadUnits()));
    const edits = plans.filter(isAddable).map(plan => plan.edit);
    if (edits.length === 0) {
      const message = 'Nothing to add. These units are on order, in the cart or have no part.';
      showToast({ tone: 'info', message });
      return;
    }
    await applyEditsWithUndo(edits, `Added stock for ${formatCount(edits.length, 'storage unit')}`);
    openTab('Cart');
  });

  return (
    <ActionBar label="Below target" value={formatQuantity(unitCount)}>
      <Button
        label={isTablet ? 'Add all' : 'Add all to cart'}
        aria-label="Add all to cart"
        icon="cart-plus"
        isLoading={isAdding}
        onPress={addAll}
      />
    </ActionBar>
  );
}
