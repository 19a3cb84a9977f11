import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsLandscape } from '../../hooks/useIsLandscape';

interface ScannerLayoutProps extends PropsWithChildren {
  panel: ReactNode;
  /** Whether a field of the list has the focus. Its row then needs the panel's space. */
  isQuantityFocused: boolean;
}

/** Shows a scanner panel above its list, or beside it in landscape. */
export function ScannerLayout({ panel, isQuantityFocused, children }: ScannerLayoutProps) {
  const isSideBySide = useIsLandscape();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const stackedClass = isKeyboardVisible && isQuantityFocused ? 'hidden' : 'max-h-[50%]';
  const panelClass = isSideBySide ? 'w-[45%] border-r border-card-border' : stackedClass;
  return (
    <View className={`flex-1 ${isSideBySide ? 'flex-row' : ''}`}>
      <ScrollView
        className={`shrink-0 grow-0 ${panelClass}`}
        contentContainerClassName="w-full max-w-content gap-3 self-center px-4 pb-1 pt-3"
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        {panel}
      </ScrollView>
      <View className="flex-1">{children}</View>
    </View>
  );
}
