const INITIAL_DELAY_MS = 1_000;
const MAXIMUM_DELAY_MS = 30_000;

/** Doubles with each failure. Jitter keeps a site's devices from retrying at the same moment. */
export function getBackoffDelay(failureCount: number): number {
  const delay = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAXIMUM_DELAY_MS);
  return delay / 2 + (Math.random() * delay) / 2;
}
