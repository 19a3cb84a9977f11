export type Coalescer = (key: string, task: () => Promise<void>) => Promise<void>;

/**
 * Runs one task per key at a time. Calls that arrive during a run share a single further run, so
 * each caller's promise belongs to a run that started after its call.
 */
export function createCoalescer(): Coalescer {
  const currentRuns = new Map<string, Promise<void>>();
  const nextRuns = new Map<string, Promise<void>>();

  return function runCoalesced(key, task): Promise<void> {
    const currentRun = currentRuns.get(key);
    if (currentRun === undefined) {
      const run = task().finally(() => currentRuns.delete(key));
      currentRuns.set(key, run);
      return run;
    }
    const nextRun =
      nextRuns.get(key) ??
      Promise.allSettled([currentRun]).then(() => {
        nextRuns.delete(key);
        return runCoalesced(key, task);
      });
    nextRuns.set(key, nextRun);
    return nextRun;
  };
}
