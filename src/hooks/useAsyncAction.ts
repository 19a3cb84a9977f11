import { useRef, useState } from 'react';
import { useErrorToast } from './useErrorToast';

/** Runs a button's action once at a time, and shows its failure in a toast. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
) {
  const runWithErrorToast = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // A double tap arrives before the button has rendered as busy.
  const isLocked = useRef(false);

  async function runAction(...parameters: Parameters) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    await runWithErrorToast(() => action(...parameters));
    isLocked.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning] as const;
}
