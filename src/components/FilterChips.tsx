import { useRef, useState } from 'react';
import { type LayoutChangeEvent, Pressable, ScrollView, View } from 'react-native';
import { formatQuantity } from '../domain/formatQuantity';
import { GUTTER } from '../theme/tokens';
import { Text } from './Text';

interface FilterChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Scrolls to a chip that lies beyond the row's edge. The two layouts can arrive in any order. */
function useChipReveal() {
  const scrollRef = useRef<ScrollView>(null);
  const rowWidth = useRef(0);
  const chipEnd = useRef(0);

  function revealChip() {
    const offset = chipEnd.current + GUTTER - rowWidth.current;
    if (rowWidth.current > 0 && offset > 0) {
      scrollRef.current?.scrollTo({ x: offset, animated: false });
    }
  }

  function onRowLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    rowWidth.current = layout.width;
    revealChip();
  }

  function onChipLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    chipEnd.current = layout.x + layout.width;
    revealChip();
  }

  return { scrollRef, onRowLayout, onChipLayout };
}

export function FilterChips<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const [initialValue] = useState(value);
  const { scrollRef, onRowLayout, onChipLayout } = useChipReveal();

  return (
    <View role="radiogroup" aria-label={label} onLayout={onRowLayout}>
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
              onLayout={option.value === initialValue ? onChipLayout : undefined}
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
