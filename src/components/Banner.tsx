import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { Tone } from '../theme/tokens';
import { TINT_CLASSES } from '../theme/toneClasses';
import { announce } from './announce';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({ tone, title, message, icon = TONE_ICONS[tone], action }: BannerProps) {
  const isLargeText = useIsLargeText();
  const isError = tone === 'danger';

  useEffect(() => {
    if (isError) {
      announce(message);
    }
  }, [isError, message]);

  return (
    <View
      role={isError ? 'alert' : undefined}
      className={`gap-3 rounded-2xl px-4 py-3 ${isLargeText ? '' : 'flex-row items-center'} ${TINT_CLASSES[tone]}`}
    >
      <View className={`flex-row gap-3 ${isLargeText ? 'items-start' : 'flex-1 items-center'}`}>
        <Icon isInline name={icon} color={tone} />
        <View className="flex-1 gap-0.5">
          {title && (
            <Text variant="strong" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="caption" color="text">
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className={`min-h-12 min-w-12 items-center justify-center rounded-xl bg-card px-3 active:opacity-70 ${isLargeText ? 'py-2' : '-my-1 -mr-1 max-w-[40%]'}`}
        >
          <Text variant="captionStrong" color={tone} className="text-center">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
