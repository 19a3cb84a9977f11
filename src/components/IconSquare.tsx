import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { TINT_CLASSES } from '../theme/toneClasses';
import { Icon, type IconName } from './Icon';

const SIZES = {
  small: { className: 'h-9 w-9', iconSize: 20 },
  medium: { className: 'h-11 w-11', iconSize: 24 },
};

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconSquare({ icon, tone = 'primary', size = 'medium' }: IconSquareProps) {
  const { className, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center rounded-xl ${className} ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}
