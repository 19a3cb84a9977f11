import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useSideInsets } from '../hooks/useSideInsets';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface HeaderBarProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

/** The indigo bar under the status bar. `children` follow the title. */
export function HeaderBar({ title, subtitle, leading, children }: HeaderBarProps) {
  const { top } = useSafeAreaInsets();
  const sideInsets = useSideInsets();
  const heightClass = useIsShortWindow() ? 'min-h-12' : 'min-h-[60px]';
  const textProps = {
    color: 'onFill',
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;
  return (
    <View className="bg-primary-fill" style={{ ...sideInsets, paddingTop: top }}>
      <View className={`flex-row items-center px-1 ${heightClass}`}>
        {leading}
        <View className={`flex-1 pr-2 ${leading ? 'pl-1' : 'pl-3'}`}>
          <Text role="heading" variant="heading" adjustsFontSizeToFit {...textProps}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" {...textProps}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}
