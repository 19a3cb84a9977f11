import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useIsTablet } from '../hooks/useIsTablet';
import { useSideInsets } from '../hooks/useSideInsets';

interface EdgeBarProps extends PropsWithChildren {
  edge: 'top' | 'bottom';
  /** Applies to the content, which is as wide as the screen's content column. */
  className: string;
}

/** A fixed bar whose surface extends under the safe-area insets that `Screen` keeps clear. */
export function EdgeBar({ edge, className, children }: EdgeBarProps) {
  const screenInsets = useSideInsets();
  // On a tablet, the drawer or a list is to the left of the bar.
  const sideInsets = useIsTablet() ? { ...screenInsets, paddingLeft: 0 } : screenInsets;
  const bottomInset = useBottomInset();
  return (
    <View
      className={`border-card-border bg-card ${edge === 'top' ? 'border-b' : 'shrink border-t'}`}
      style={{
        ...sideInsets,
        marginLeft: -sideInsets.paddingLeft,
        marginRight: -sideInsets.paddingRight,
        paddingBottom: edge === 'bottom' ? bottomInset : 0,
      }}
    >
      <View className={`w-full max-w-content self-center ${className}`}>{children}</View>
    </View>
  );
}
