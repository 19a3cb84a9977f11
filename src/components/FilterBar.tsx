import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

interface FilterBarProps {
  searchBar: ReactNode;
  chips: ReactNode;
}

/** The search bar and filter chips above a list. In a short window they share one row. */
export function FilterBar({ searchBar, chips }: FilterBarProps) {
  const isRow = useIsShortWindow() && Boolean(chips);
  return (
    <View className={`w-full max-w-content self-center ${isRow ? 'flex-row pt-2' : 'gap-1 pt-4'}`}>
      <View className={isRow ? 'w-2/5 pl-4' : 'px-4'}>{searchBar}</View>
      {chips ? <View className={isRow ? 'flex-1 justify-center' : ''}>{chips}</View> : null}
    </View>
  );
}
