import { useState } from 'react';
import { INITIAL_VISIBLE_COUNT } from '../components/ShowMoreButton';

/** Returns the leading items to render, and the props of the ShowMoreButton below them. */
export function useVisibleItems<Item>(items: Item[], isPinned?: (item: Item) => boolean) {
  const [visibleCount, onChange] = useState(INITIAL_VISIBLE_COUNT);
  const visibleItems = items.filter((item, index) => index < visibleCount || isPinned?.(item));
  const hiddenCount = items.length - visibleItems.length;
  return [visibleItems, { hiddenCount, visibleCount, onChange }] as const;
}
