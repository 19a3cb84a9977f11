import { useEffect } from 'react';
import { View } from 'react-native';
import { announce } from './announce';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  useEffect(() => announce(message), [message]);
  return (
    <View role="alert" className="flex-row gap-1.5">
      <Icon isInline name="alert-circle-outline" size={18} color="danger" />
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
