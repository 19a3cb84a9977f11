import { ActivityIndicator, View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface SpinnerProps {
  /** Read by screen readers only. */
  label: string;
  color?: ColorName;
}

/** The wrapper carries the label, because the native indicator ignores `aria-label`. */
export function Spinner({ label, color = 'primary' }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ActivityIndicator aria-hidden color={colors[color]} />
    </View>
  );
}
