/**
 * How long a code must be out of view before it counts again. A decoder misses a label for
 * several frames at a time while the hand moves or the lens focuses.
 */
export const RESCAN_INTERVAL_MS = 1000;

/** Takes the codes of one camera frame and its time, and returns those that came into view. */
type FrameFilter = (values: string[], timestampMs: number) => string[];

/** Creates a filter that counts a code once, however many consecutive frames contain it. */
export function createFrameFilter(): FrameFilter {
  const lastSeenTimes = new Map<string, number>();

  return (values, timestampMs) => {
    for (const [value, lastSeenTime] of lastSeenTimes) {
      if (timestampMs - lastSeenTime >= RESCAN_INTERVAL_MS) {
        lastSeenTimes.delete(value);
      }
    }
    const newValues = [...new Set(values)].filter(value => !lastSeenTimes.has(value));
    for (const value of values) {
      lastSeenTimes.set(value, timestampMs);
    }
    return newValues;
  };
}
