import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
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
  const isError = tone === 'danger';

  useEffect(() => {
    if (isError) {
      announce(message);
    }
  }, [isError, message]);

  return (
    <View
      role={isError ? 'alert' : undefined}
      className={`flex-row items-center gap-3 rounded-2xl px-4 py-3 ${TINT_CLASSES[tone]}`}
    >
      <Icon name={icon} color={tone} />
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
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="-my-1 -mr-1 min-h-12 min-w-12 max-w-[40%] items-center justify-center rounded-xl bg-card px-3 active:opacity-70"
        >
          <Text variant="captionStrong" color={tone} className="text-center">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
