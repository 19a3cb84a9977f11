import { differenceInCalendarDays, format, parseISO } from 'date-fns';

/** An ISO 8601 date or timestamp, epoch milliseconds, or a Date. */
type DateInput = string | number | Date;

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

// parseISO reads a date without a time as local midnight; `new Date` would read it as UTC.
function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

export function formatDate(input: DateInput): string {
  return format(parseDate(input), 'MMM d, yyyy');
}

/** Omits the year when it is the current one. */
export function formatShortDate(input: DateInput, now: DateInput = Date.now()): string {
  const date = parseDate(input);
  const isCurrentYear = date.getFullYear() === parseDate(now).getFullYear();
  return isCurrentYear ? format(date, 'MMM d') : formatDate(date);
}

export function formatTime(input: DateInput): string {
  return format(parseDate(input), 'HH:mm');
}

export function formatDateTime(input: DateInput): string {
  return `${formatDate(input)}, ${formatTime(input)}`;
}

/** "Today", "Yesterday", "Tomorrow" or "Mon, Jan 4". */
export function formatDay(input: DateInput, now: DateInput = Date.now()): string {
  const date = parseDate(input);
  const dayName = DAY_NAMES_BY_OFFSET[differenceInCalendarDays(date, parseDate(now))];
  return dayName ?? `${format(date, 'EEE')}, ${formatShortDate(date, now)}`;
}

/** "10:42", "yesterday 10:42" or "Jan 4". */
export function formatRecentTime(input: DateInput, now: DateInput = Date.now()): string {
  const dayCount = differenceInCalendarDays(parseDate(now), parseDate(input));
  if (dayCount === 0) {
    return formatTime(input);
  }
  return dayCount === 1 ? `yesterday ${formatTime(input)}` : formatShortDate(input, now);
}
