import { createContext, type ReactNode, useContext, useEffect, useId } from 'react';

interface ToastOutlets {
  toast: ReactNode;
  activeOutletId: string | undefined;
  /** Returns a function that removes the outlet. */
  addOutlet(outletId: string): () => void;
}

export const ToastOutletContext = createContext<ToastOutlets | null>(null);

/**
 * Shows the toast inside a sheet, whose own native window would otherwise cover it.
 * The outlet that mounted last is the active one.
 */
export function ToastOutlet() {
  const outletId = useId();
  const { toast, activeOutletId, addOutlet } = useContext(ToastOutletContext) ?? {};
  useEffect(() => addOutlet?.(outletId), [addOutlet, outletId]);
  return activeOutletId === outletId ? toast : null;
}
