import { View } from 'react-native';
import { Text } from './Text';

const MAXIMUM_COUNT = 99;
const FILL_CLASSES = { danger: 'bg-danger-fill', primary: 'bg-primary-fill' };

function formatBadgeCount(count: number): string {
  return count > MAXIMUM_COUNT ? `${MAXIMUM_COUNT}+` : String(count);
}

/** The accessible name of a control with a badge, such as "Notifications, 3 unread". */
export function formatBadgedName(label: string, count: number, caption: string): string {
  return count === 0 ? label : `${label}, ${formatBadgeCount(count)} ${caption}`;
}

interface BadgeProps {
  count: number;
  tone?: keyof typeof FILL_CLASSES;
}

/** Its size is fixed, because a larger badge would cover the icon that it marks. */
export function Badge({ count, tone = 'danger' }: BadgeProps) {
  if (count === 0) {
    return null;
  }
  return (
    <View className={`min-w-5 items-center rounded-full px-1.5 py-0.5 ${FILL_CLASSES[tone]}`}>
      <Text variant="chip" color="onFill" allowFontScaling={false}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
