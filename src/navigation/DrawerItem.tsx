import { Pressable, View } from 'react-native';
import { Badge, Icon, type IconName, Text } from '../components';
import { formatBadgedName } from '../components/Badge';
import { COMPACT_FONT_SCALE } from '../components/Text';

// The longest label still fits the drawer's fixed width beside its badge.
const MAXIMUM_LABEL_SCALE = 1.6;

interface DrawerItemProps {
  label: string;
  icon: IconName;
  onPress(): void;
  /** Puts the label under the icon, for the narrow drawer of a tablet in portrait. */
  isRail: boolean;
  isActive?: boolean;
  unreadCount?: number;
}

export function DrawerItem({
  label,
  icon,
  onPress,
  isRail,
  isActive = false,
  unreadCount = 0,
}: DrawerItemProps) {
  const color = isActive ? 'primary' : 'neutral';
  const layoutClass = isRail ? 'gap-1 py-2.5' : 'flex-row gap-4 px-4 py-2';
  const surfaceClass = isActive ? 'bg-primary-tint' : 'bg-card';
  return (
    <Pressable
      role="link"
      aria-label={formatBadgedName(label, unreadCount, 'unread')}
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      className={`min-h-12 items-center rounded-2xl active:bg-raised ${layoutClass} ${surfaceClass}`}
    >
      <Icon name={icon} size={24} color={color} />
      <Text
        variant={isRail ? 'chip' : 'strong'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isRail ? COMPACT_FONT_SCALE : MAXIMUM_LABEL_SCALE}
        className={isRail ? '' : 'flex-1'}
      >
        {label}
      </Text>
      <View className={isRail ? 'absolute right-4 top-1' : ''}>
        <Badge count={unreadCount} />
      </View>
    </Pressable>
  );
}
