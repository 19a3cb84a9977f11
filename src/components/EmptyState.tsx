import { View } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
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

const LAYOUTS = {
  column: { rootClass: 'py-5', bodyClass: 'items-center', textClass: 'text-center' },
  row: { rootClass: 'flex-row py-3', bodyClass: 'shrink items-start', textClass: '' },
};

export function EmptyState({ icon, title, message, tone = 'primary', action }: EmptyStateProps) {
  const { rootClass, bodyClass, textClass } = LAYOUTS[useIsShortWindow() ? 'row' : 'column'];
  return (
    <View className={`grow items-center justify-center gap-5 px-8 ${rootClass}`}>
      <View className={`h-24 w-24 items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}>
        <Icon name={icon} size={44} color={tone} />
      </View>
      <View className={`max-w-full gap-2 ${bodyClass}`}>
        <Text role="heading" variant="heading" className={textClass}>
          {title}
        </Text>
        <Text color="secondaryText" className={`max-w-80 ${textClass}`}>
          {message}
        </Text>
        {action && (
          <Button {...action} variant="secondary" size="medium" className="mt-3 min-w-40" />
        )}
      </View>
    </View>
  );
}
