import { editCart } from '../features/cart/cartThunks';
import { useCurrentSite } from '../features/sites/useCurrentSite';
import { getErrorMessage } from '../services/errorMessages';
import { useAppDispatch } from './useAppDispatch';
import { useToast } from './useToast';

type CartEdits = Parameters<typeof editCart>[0];

/** Cart edits that report a failure to the user instead of throwing. */
export function useCartEditing() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  // The toast with Undo can outlast a site switch.
  const siteId = useCurrentSite().id;

  async function applyEdits(edits: CartEdits): Promise<boolean> {
    try {
      await dispatch(editCart(edits, siteId));
      return true;
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
      return false;
    }
  }

  /** Undo writes each edit's `seenQuantity` back. */
  async function applyEditsWithUndo(edits: Required<CartEdits[number]>[], message: string) {
    const inverseEdits = edits.map(edit => ({
      ...edit,
      quantity: edit.seenQuantity,
      seenQuantity: edit.quantity,
    }));
    if (await applyEdits(edits)) {
      showToast({ message, action: { label: 'Undo', onPress: () => applyEdits(inverseEdits) } });
    }
  }

  return { applyEdits, applyEditsWithUndo };
}
