import type { RefusedEdit } from '../../features/cart/cartSelectors';

interface RefusalReason {
  message: string;
  /** False if the server would refuse the same edit again. */
  canRetry: boolean;
}

const REASONS: Record<string, RefusalReason> = {
  product_not_found: { message: 'The product is no longer in the catalog.', canRetry: false },
  storage_unit_not_found: { message: 'The storage unit is no longer in use.', canRetry: false },
  // The user sees a site's cart only after their access has been restored.
  site_not_found: { message: "You didn't have access to this site at the time.", canRetry: true },
  invalid_request: { message: "The change is outside the server's limits.", canRetry: false },
};

const UNKNOWN_REASON = { message: "The server didn't accept the change.", canRetry: true };

export function getRefusalReason({ errorCode }: RefusedEdit): RefusalReason {
  return REASONS[errorCode] ?? UNKNOWN_REASON;
}

/** Gives the reason if all of `edits` share it. */
export function describeRefusals(edits: RefusedEdit[]): string {
  const [message, ...otherMessages] = new Set(edits.map(edit => getRefusalReason(edit).message));
  return message !== undefined && otherMessages.length === 0
    ? message
    : "Your teammates don't see them.";
}
