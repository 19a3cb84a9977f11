import type { PropsWithChildren, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useContentStyle } from '../hooks/useContentStyle';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { CARD_GAP } from '../theme/tokens';

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?(): unknown;
  ref?: Ref<ScrollView>;
}

export function ScrollContent({ children, onRefresh, ref }: ScrollContentProps) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, { gap: CARD_GAP }]}
    >
      {children}
    </ScrollView>
  );
}
