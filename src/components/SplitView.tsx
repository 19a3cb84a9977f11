import { createContext, type ReactNode, useContext, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { useIsTablet } from '../hooks/useIsTablet';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Icon, type IconName } from './Icon';

const HasItemsContext = createContext<((hasItems: boolean) => void) | undefined>(undefined);

/** Tells the enclosing SplitView, if there is one, whether its list has anything to select. */
export function useReportListItems(hasItems: boolean): void {
  const setHasItems = useContext(HasItemsContext);
  useLayoutEffect(() => {
    setHasItems?.(hasItems);
    return () => setHasItems?.(false);
  }, [hasItems, setHasItems]);
}

/** Has no text, so that the list's own loading, empty or error state is the only message. */
function BlankPane({ icon }: { icon: IconName }) {
  return (
    <View className="flex-1 items-center justify-center opacity-15">
      <Icon name={icon} size={120} color="secondaryText" />
    </View>
  );
}

interface SplitViewProps {
  list: ReactNode;
  /** Null while nothing is selected. */
  detail: ReactNode;
  /** Invites a selection while the list has items. */
  placeholder: EmptyStateProps;
}

/** The list alone on a phone; the list and the selected item's detail on a tablet. */
export function SplitView({ list, detail, placeholder }: SplitViewProps) {
  const isTablet = useIsTablet();
  const [hasItems, setHasItems] = useState(false);
  const emptyPane = hasItems ? (
    <EmptyState tone="neutral" {...placeholder} />
  ) : (
    <BlankPane icon={placeholder.icon} />
  );
  return (
    <View className="flex-1 flex-row">
      <View className={isTablet ? 'w-[44%] min-w-80 max-w-[440px]' : 'flex-1'}>
        <HasItemsContext value={isTablet ? setHasItems : undefined}>{list}</HasItemsContext>
      </View>
      {isTablet && (
        <View className="flex-1 border-l border-card-border">{detail || emptyPane}</View>
      )}
    </View>
  );
}
