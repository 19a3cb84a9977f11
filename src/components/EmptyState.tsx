import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { TINT_CLASSES } from '../theme/toneClasses';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone = 'primary', action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-10">
      <View
        className={`mb-3 h-24 w-24 items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}
      >
        <Icon name={icon} size={44} color={tone} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondaryText" className="max-w-80 text-center">
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" size="medium" className="mt-3 min-w-40" />}
    </View>
  );
}
