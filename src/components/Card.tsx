import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps extends PropsWithChildren {
  onPress?(): void;
  isSelected?: boolean;
  hasPadding?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Card({
  children,
  onPress,
  isSelected = false,
  hasPadding = true,
  className = '',
  'aria-label': accessibleName,
}: CardProps) {
  const borderClass = isSelected ? 'border-primary' : 'border-card-border';
  const paddingClass = hasPadding ? 'p-4' : '';
  const cardClass = `overflow-hidden rounded-card border bg-card ${borderClass} ${paddingClass} ${className}`;

  if (onPress === undefined) {
    return (
      <View
        role={accessibleName ? 'group' : undefined}
        aria-label={accessibleName}
        className={cardClass}
      >
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      // ARIA has no selected state for a button, but VoiceOver and TalkBack do.
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className={`${cardClass} active:bg-raised`}
    >
      {children}
    </Pressable>
  );
}
