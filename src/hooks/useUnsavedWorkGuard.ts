import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { type ConfirmationRequest, useConfirmation } from './useConfirmation';

const DISCARD_REQUEST: ConfirmationRequest = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen closes while `hasUnsavedWork` is true. Call the returned function before
 * navigating away after a save, because the screen has not rendered its saved state by then.
 */
export function useUnsavedWorkGuard(
  hasUnsavedWork: boolean,
  wording?: Partial<ConfirmationRequest>,
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirm({ ...DISCARD_REQUEST, ...wording }))) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
