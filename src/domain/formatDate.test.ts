import { formatDate, formatDay, formatRecentTime, formatShortDate } from './formatDate';

// Without an offset these are local times, so the tests hold in every time zone.
const NOW = '2026-03-11T10:42:00';

it('keeps the day of a date without a time', () => {
  expect(formatDate('2026-03-01')).toBe('Mar 1, 2026');
});

it.each([
  ['2026-01-04', 'Jan 4'],
  ['2025-12-31', 'Dec 31, 2025'],
])('formats the short date of %s as "%s"', (date, expected) => {
  expect(formatShortDate(date, NOW)).toBe(expected);
});

it.each([
  ['2026-03-10T23:59:00', 'Yesterday'],
  ['2026-03-11', 'Today'],
  ['2026-03-12', 'Tomorrow'],
  ['2026-03-16', 'Mon, Mar 16'],
])('formats the day of %s as "%s"', (date, expected) => {
  expect(formatDay(date, NOW)).toBe(expected);
});

it.each([
  ['2026-03-11T08:05:00', '08:05'],
  ['2026-03-10T17:30:00', 'yesterday 17:30'],
  ['2026-03-02T17:30:00', 'Mar 2'],
])('formats the recent time %s as "%s"', (time, expected) => {
  expect(formatRecentTime(time, NOW)).toBe(expected);
});
