import { useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { formatQuantity } from '../domain/formatQuantity';
import { GUTTER } from '../theme/tokens';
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
  const scrollRef = useRef<ScrollView>(null);
  const [initialValue] = useState(value);
  const { width: windowWidth } = useWindowDimensions();

  // A chip that is selected from the start can lie beyond the edge.
  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const offset = layout.x + layout.width + GUTTER - windowWidth;
    if (offset > 0) {
      scrollRef.current?.scrollTo({ x: offset, animated: false });
    }
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        ref={scrollRef}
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
              onLayout={option.value === initialValue ? revealChip : undefined}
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
