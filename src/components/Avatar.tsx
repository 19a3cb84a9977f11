import { View } from 'react-native';
import { formatInitials } from '../domain/formatInitials';
import { Text } from './Text';

const SIZES = {
  small: { className: 'h-7 w-7', variant: 'chip' },
  medium: { className: 'h-11 w-11', variant: 'strong' },
  large: { className: 'h-14 w-14', variant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
}

export function Avatar({ name, size = 'medium' }: AvatarProps) {
  const { className, variant } = SIZES[size];
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      className={`items-center justify-center rounded-full bg-primary-tint ${className}`}
    >
      <Text variant={variant} color="primary" allowFontScaling={false}>
        {formatInitials(name)}
      </Text>
    </View>
  );
}
