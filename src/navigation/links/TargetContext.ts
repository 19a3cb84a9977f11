import { createContext, useContext } from 'react';
import type { LinkTarget } from '../../domain/links';

interface TargetState {
  /** Waits here until a user is signed in and the target's site is open. */
  pendingTarget: LinkTarget | null;
  setPendingTarget(target: LinkTarget | null): void;
}

export const TargetContext = createContext<TargetState | null>(null);

export function useTargetState(): TargetState {
  const state = useContext(TargetContext);
  if (state === null) {
    throw new Error('useTargetState was called outside TargetProvider');
  }
  return state;
}

/** Returns a function that opens an order, shipment, invoice, ticket or cart, at any site. */
export function useOpenTarget(): (target: LinkTarget) => void {
  return useTargetState().setPendingTarget;
}
