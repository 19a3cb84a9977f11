import { View } from 'react-native';
import { Card, type IconName, IconSquare, Text } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { Tone } from '../../theme/tokens';

interface HomeTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Undefined until it is known. */
  count: number | undefined;
  /** What is counted, such as "open". */
  caption: string;
  onPress(): void;
}

export function HomeTile({ label, icon, tone, count, caption, onPress }: HomeTileProps) {
  const columnClass = useIsTablet() ? 'basis-[30%]' : 'basis-[45%]';
  const widthClass = useIsLargeText() ? 'basis-full' : columnClass;
  const countText = count === undefined ? '–' : formatQuantity(count);
  return (
    <Card
      aria-label={
        count === undefined
          ? `${label}, ${caption}: not known yet`
          : `${label}, ${countText} ${caption}`
      }
      hasPadding={false}
      onPress={onPress}
      className={`grow gap-2 p-3.5 ${widthClass}`}
    >
      <View className="flex-row items-center gap-2">
        <IconSquare icon={icon} tone={tone} size="small" />
        <Text variant="label" className="flex-1">
          {label}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="display" color={count ? 'text' : 'secondaryText'}>
          {countText}
        </Text>
        <Text variant="caption">{caption}</Text>
      </View>
    </Card>
  );
}
