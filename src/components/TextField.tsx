import { useState } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, onFocus, onBlur, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-input-border';
  const borderClass = error ? 'border-danger' : validBorderClass;
  const heightClass = props.multiline ? 'min-h-28' : 'min-h-[52px]';
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>
      <Input
        aria-label={label}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`rounded-xl border bg-card px-4 py-3 ${heightClass} ${borderClass}`}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
