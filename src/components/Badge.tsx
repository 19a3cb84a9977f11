import { View } from 'react-native';
import { COMPACT_FONT_SCALE, Text } from './Text';

const MAXIMUM_COUNT = 99;
const FILL_CLASSES = { danger: 'bg-danger-fill', primary: 'bg-primary-fill' };

interface BadgeProps {
  count: number;
  tone?: keyof typeof FILL_CLASSES;
}

export function Badge({ count, tone = 'danger' }: BadgeProps) {
  if (count === 0) {
    return null;
  }
  return (
    <View className={`min-w-5 items-center rounded-full px-1.5 py-0.5 ${FILL_CLASSES[tone]}`}>
      <Text variant="chip" color="onFill" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {count > MAXIMUM_COUNT ? `${MAXIMUM_COUNT}+` : count}
      </Text>
    </View>
  );
}
