import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { Tone } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Omitted at large text, which needs its width. */
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the icon. */
  leading?: ReactNode;
  /** Shown at the end of the row, or below the text when that is large. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  isSelected?: boolean;
  hasChevron?: boolean;
  /** A plain row has no card of its own, for use inside one. */
  variant?: 'card' | 'plain';
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  isSelected,
  hasChevron = false,
  variant = 'card',
  'aria-label': accessibleName,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3.5">
      {leading ?? (icon && !isLargeText && <IconSquare icon={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={isLargeText ? undefined : 3}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
        {trailing && isLargeText ? (
          <View className="mt-1 items-start gap-1">{trailing}</View>
        ) : null}
      </View>
      {trailing && !isLargeText ? (
        <View className="max-w-[45%] items-end gap-1">{trailing}</View>
      ) : null}
      {hasChevron && <Icon name="chevron-right" />}
    </View>
  );

  if (variant === 'card') {
    return (
      <Card
        hasPadding={false}
        onPress={onPress}
        isSelected={isSelected}
        aria-label={accessibleName}
      >
        {content}
      </Card>
    );
  }
  if (onPress === undefined) {
    return content;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      className="active:bg-raised"
    >
      {content}
    </Pressable>
  );
}
