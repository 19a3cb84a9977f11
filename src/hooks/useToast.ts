import { createContext, useContext } from 'react';
import type { Action } from '../components/Button';
import type { Tone } from '../theme/tokens';

export interface ToastRequest {
  message: string;
  tone?: Tone;
  action?: Action;
  /** News that the user did not ask for. It never replaces the answer to their own action. */
  isBackground?: boolean;
}

/** Returns a function that hides the toast early. */
type ShowToast = (request: ToastRequest) => () => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return showToast;
}
