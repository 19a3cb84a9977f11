import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 250;
const MAXIMUM_SEARCH_LENGTH = 200;

/** The search term to send to the server, once typing has paused. */
export function useDebouncedSearch(text: string): string {
  return useDebouncedValue(text.trim().slice(0, MAXIMUM_SEARCH_LENGTH), SEARCH_DELAY_MS);
}
