import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { surfaceClass: 'bg-primary-fill', color: 'onFill' },
  secondary: { surfaceClass: 'bg-primary-tint', color: 'primary' },
  outline: { surfaceClass: 'border border-input-border bg-card', color: 'text' },
  text: { surfaceClass: 'bg-transparent', color: 'primary' },
  danger: { surfaceClass: 'bg-danger-fill', color: 'onFill' },
  success: { surfaceClass: 'bg-success-fill', color: 'onFill' },
} as const;

const DISABLED = { surfaceClass: 'bg-neutral-tint', color: 'secondaryText' } as const;
const DISABLED_TEXT = { surfaceClass: 'bg-transparent', color: 'secondaryText' } as const;

const SIZES = {
  large: { sizeClass: 'min-h-14 rounded-2xl px-5', textVariant: 'button' },
  medium: { sizeClass: 'min-h-12 rounded-xl px-4', textVariant: 'strong' },
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
  'aria-label': accessibleName = label,
}: ButtonProps) {
  const { colors } = useTheme();
  const disabledAppearance = variant === 'text' ? DISABLED_TEXT : DISABLED;
  const { surfaceClass, color } = isDisabled ? disabledAppearance : VARIANTS[variant];
  const { sizeClass, textVariant } = SIZES[size];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${sizeClass} ${surfaceClass} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon isInline name={icon} size={20} color={color} />}
      <Text variant={textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
