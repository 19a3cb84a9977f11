import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const MAXIMUM_QUERY_LENGTH = 100;

interface SearchBarProps {
  value: string;
  onChangeText(text: string): void;
  label: string;
  /** Large text shows the label instead, which is shorter. */
  placeholder?: string;
  /** A control beside the field. */
  trailing?: ReactNode;
}

export function SearchBar({
  value,
  onChangeText,
  label,
  placeholder = label,
  trailing,
}: SearchBarProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  const borderClass = isFocused ? 'border-primary' : 'border-input-border';
  return (
    <View className="flex-row items-center gap-2">
      <View
        className={`flex-1 flex-row items-center rounded-xl border bg-card pl-3 ${borderClass}`}
      >
        <Icon name="magnify" color={isFocused ? 'primary' : 'secondaryText'} />
        <Input
          role="searchbox"
          aria-label={label}
          value={value}
          placeholder={isLargeText ? 'Search' : placeholder}
          numberOfLines={1}
          maxLength={MAXIMUM_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-12 min-w-0 flex-1 px-2"
        />
        {value !== '' && (
          <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
        )}
      </View>
      {trailing}
    </View>
  );
}
