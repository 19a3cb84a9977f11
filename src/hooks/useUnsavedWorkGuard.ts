import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { type ConfirmationRequest, useConfirmation } from './useConfirmation';

const DISCARD_REQUEST: ConfirmationRequest = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

// Module state, because a link switches the site from above the navigator.
let unsavedScreenCount = 0;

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

  useEffect(() => {
    if (!hasUnsavedWork) {
      return;
    }
    unsavedScreenCount += 1;
    return () => {
      unsavedScreenCount -= 1;
    };
  }, [hasUnsavedWork]);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirm({ ...DISCARD_REQUEST, ...wording }))) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}

/**
 * A site switch replaces the navigator, which closes every screen without asking its guard. Await
 * the returned function first: it resolves with false if the user keeps a screen's unsaved work.
 */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const confirm = useConfirmation();
  return useCallback(async () => unsavedScreenCount === 0 || confirm(DISCARD_REQUEST), [confirm]);
}
