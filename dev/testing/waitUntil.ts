const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 30_000;

/** For tests without React, which have no `waitFor`. It needs real timers. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`The condition was still false after ${TIMEOUT_MS} ms: ${condition}`);
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
