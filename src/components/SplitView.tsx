import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTablet } from '../hooks/useIsTablet';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface SplitViewProps {
  list: ReactNode;
  /** Null while nothing is selected. */
  detail: ReactNode;
  placeholder: EmptyStateProps;
}

/** The list alone on a phone; the list and the selected item's detail on a tablet. */
export function SplitView({ list, detail, placeholder }: SplitViewProps) {
  const isTablet = useIsTablet();
  return (
    <View className="flex-1 flex-row">
      <View className={isTablet ? 'w-[44%] min-w-80 max-w-[440px]' : 'flex-1'}>{list}</View>
      {isTablet && (
        <View className="flex-1 border-l border-card-border">
          {detail || <EmptyState tone="neutral" {...placeholder} />}
        </View>
      )}
    </View>
  );
}
