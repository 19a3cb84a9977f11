import { Pressable, View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { surfaceClass: 'active:bg-neutral-tint', defaultColor: 'secondaryText' },
  tinted: { surfaceClass: 'bg-primary-tint active:opacity-70', defaultColor: 'primary' },
  filled: { surfaceClass: 'bg-primary-fill active:opacity-70', defaultColor: 'onFill' },
  header: { surfaceClass: 'active:bg-header-chip active:opacity-70', defaultColor: 'onFill' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const { surfaceClass, defaultColor } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-xl ${surfaceClass} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={24} color={color ?? defaultColor} />
      <View className="absolute right-0.5 top-0.5">
        <Badge count={badgeCount} />
      </View>
    </Pressable>
  );
}
