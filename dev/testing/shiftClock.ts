import { set } from 'date-fns';

let clock: jest.SpyInstance | undefined;

afterEach(() => clock?.mockRestore());

/** Moves `Date.now` by `offsetMs` until the test ends. Time still passes, and timers stay real. */
export function shiftClock(offsetMs: number): void {
  clock = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

/** For a test of "today", which would otherwise fail if it ran across midnight. */
export function shiftClockToNoon(): void {
  const now = new Date();
  shiftClock(set(now, { hours: 12 }).getTime() - now.getTime());
}
