import { vars } from 'nativewind';
import { type PropsWithChildren, useMemo } from 'react';
import { View } from 'react-native';
import { type Colors, formatClassName } from './tokens';
import { useTheme } from './useTheme';

function createColorVariables(colors: Colors) {
  const entries = Object.entries(colors).map(([name, value]) => [
    `--color-${formatClassName(name)}`,
    value,
  ]);
  return vars(Object.fromEntries(entries));
}

/** Defines the variables behind the colour classes. Each native window needs its own scope. */
export function ColorScope({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const variables = useMemo(() => createColorVariables(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
