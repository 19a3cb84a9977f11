import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

interface ActionBarProps extends PropsWithChildren {
  label?: string;
  value?: string;
  /** Shown above the buttons, such as the reason why one is disabled. */
  notice?: ReactNode;
}

export function ActionBar({ label, value, notice, children }: ActionBarProps) {
  const { floatingShadow } = useTheme();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const isShortWindow = useIsShortWindow();
  const hasSummary = label !== undefined || value !== undefined;
  return (
    <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
      <View
        className={`w-full max-w-content self-center px-3 ${isShortWindow ? 'pb-1' : 'pb-3'}`}
        style={{ marginBottom: bottomInset }}
      >
        <View
          className={`gap-2 border border-card-border bg-card ${isShortWindow ? 'rounded-card p-1' : 'rounded-bar p-3'}`}
          style={floatingShadow}
        >
          {notice}
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            {hasSummary && (
              <View className={`shrink grow ${isShortWindow ? 'px-3' : 'px-2'}`}>
                {label && <Text variant="label">{label}</Text>}
                {value && <Text variant="title">{value}</Text>}
              </View>
            )}
            <View className="shrink grow gap-2">{children}</View>
          </View>
        </View>
      </View>
    </KeyboardStickyView>
  );
}
