import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-1 rounded-2xl bg-neutral-tint p-1"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onFill' : 'neutral';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-12 grow flex-row items-center justify-center gap-1.5 rounded-xl px-2 active:opacity-70 ${isSelected ? 'bg-primary-fill' : 'bg-transparent'}`}
          >
            {option.icon && !isLargeText && (
              <Icon isInline name={option.icon} size={18} color={color} />
            )}
            <Text variant="captionStrong" color={color}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
