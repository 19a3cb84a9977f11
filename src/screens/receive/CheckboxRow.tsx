import { Pressable, View } from 'react-native';
import { Icon, Text } from '../../components';

interface CheckboxRowProps {
  label: string;
  hint: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({ label, hint, isChecked, onChange }: CheckboxRowProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-12 flex-row items-center gap-2 pr-2.5 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        <Text variant="caption">{hint}</Text>
      </View>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={isChecked ? 'primary' : 'secondaryText'}
      />
    </Pressable>
  );
}
