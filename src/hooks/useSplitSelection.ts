import { useState } from 'react';
import { useIsTablet } from './useIsTablet';

export interface SplitSelection {
  /** Always null on a phone. */
  selectedId: string | null;
  onSelect(id: string): void;
}

/** Selects a SplitView's item on a tablet, and calls `openScreen` with it on a phone. */
export function useSplitSelection(openScreen: (id: string) => void): SplitSelection {
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return isTablet
    ? { selectedId, onSelect: setSelectedId }
    : { selectedId: null, onSelect: openScreen };
}
