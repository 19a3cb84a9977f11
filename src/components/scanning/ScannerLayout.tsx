import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsTablet } from '../../hooks/useIsTablet';

interface ScannerLayoutProps extends PropsWithChildren {
  panel: ReactNode;
  /** Whether a field of the list has the focus. Its row then needs the panel's space. */
  isQuantityFocused: boolean;
}

/** Shows a scanner panel above its list, or beside it in a wide window. */
export function ScannerLayout({ panel, isQuantityFocused, children }: ScannerLayoutProps) {
  const isTablet = useIsTablet();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isSideBySide = isTablet || isShortWindow;
  const stackedClass = isKeyboardVisible && isQuantityFocused ? 'hidden' : 'max-h-[50%]';
  const panelClass = isSideBySide ? 'w-2/5 border-r border-card-border' : stackedClass;
  return (
    <View className={`flex-1 ${isSideBySide ? 'flex-row' : ''}`}>
      <ScrollView
        className={`shrink-0 grow-0 ${panelClass}`}
        contentContainerClassName="gap-3 px-4 pb-1 pt-4"
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        {panel}
      </ScrollView>
      <View className="flex-1">{children}</View>
    </View>
  );
}
