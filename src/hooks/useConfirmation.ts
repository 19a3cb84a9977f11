import { createContext, useContext } from 'react';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves with true if the user confirms, and with false if they cancel or dismiss the sheet. */
type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (requestConfirmation === null) {
    throw new Error('useConfirmation was called outside ConfirmationProvider');
  }
  return requestConfirmation;
}
