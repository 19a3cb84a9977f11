import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { SOLID_CLASSES } from '../theme/toneClasses';

interface MeterProps {
  value: number;
  maximum: number;
  /** Read by screen readers only. */
  label: string;
  tone?: Tone;
}

export function Meter({ value, maximum, label, tone = 'primary' }: MeterProps) {
  const fraction = maximum > 0 ? Math.min(Math.max(value / maximum, 0), 1) : 0;
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-neutral-tint"
    >
      <View
        className={`h-full rounded-full ${SOLID_CLASSES[tone]}`}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
