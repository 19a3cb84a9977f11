import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useContentStyle } from '../hooks/useContentStyle';
import { useRefreshControl } from '../hooks/useRefreshControl';

interface ScrollContentProps extends PropsWithChildren {
  /** Shown above the children, from edge to edge. */
  header?: ReactNode;
  onRefresh?(): unknown;
}

export function ScrollContent({ header, children, onRefresh }: ScrollContentProps) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      // A hardware keyboard can then scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerClassName="grow"
    >
      {header}
      <View style={contentStyle}>{children}</View>
    </ScrollView>
  );
}
