import { Pressable, ScrollView, View } from 'react-native';
import { formatQuantity } from '../domain/formatQuantity';
import { Text } from './Text';

interface FilterChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function FilterChips<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {options.map(option => {
          const isSelected = option.value === value;
          const surfaceClass = isSelected
            ? 'border-primary-fill bg-primary-fill'
            : 'border-card-border bg-card';
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className="min-h-12 justify-center py-1 active:opacity-70"
            >
              <View className={`rounded-full border px-4 py-2 ${surfaceClass}`}>
                <Text variant="captionStrong" color={isSelected ? 'onFill' : 'neutral'}>
                  {option.label}
                  {option.count !== undefined && ` · ${formatQuantity(option.count)}`}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
