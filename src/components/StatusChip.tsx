import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { TINT_CLASSES } from '../theme/toneClasses';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface StatusAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusChip({ label, icon, tone }: StatusAppearance) {
  return (
    // The outer row keeps the chip at its own width inside a column.
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-2xl py-1 pl-2 pr-2.5 ${TINT_CLASSES[tone]}`}
      >
        <Icon isInline name={icon} size={14} color={tone} />
        <Text variant="chip" color={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
