import { isSameDay } from 'date-fns';

export type DayListEntry<Item> =
  { kind: 'day'; key: string; timestamp: string } | { kind: 'item'; key: string; item: Item };

/** Puts a heading before the first item of each local day. `items` must be sorted by time. */
export function insertDayHeadings<Item extends { id: string }>(
  items: Item[],
  getTimestamp: (item: Item) => string,
): DayListEntry<Item>[] {
  return items.flatMap((item, index): DayListEntry<Item>[] => {
    const timestamp = getTimestamp(item);
    const entry = { kind: 'item', key: item.id, item } as const;
    const previousItem = items[index - 1];
    const isFirstOfDay = !previousItem || !isSameDay(getTimestamp(previousItem), timestamp);
    return isFirstOfDay ? [{ kind: 'day', key: `day/${item.id}`, timestamp }, entry] : [entry];
  });
}
