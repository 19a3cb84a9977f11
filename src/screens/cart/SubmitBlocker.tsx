import { Pressable, View } from 'react-native';
import { Icon, Text } from '../../components';

interface SubmitBlockerProps {
  reason: string;
  onPress(): void;
  /** Absent if no other line can be ordered. */
  onOrderRest?(): void;
}

/** Says why Submit is disabled, and leads to the cause. */
export function SubmitBlocker({ reason, onPress, onOrderRest }: SubmitBlockerProps) {
  return (
    <View className="flex-row gap-2">
      <Pressable
        role="button"
        aria-label={reason}
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-2 rounded-2xl bg-warning-tint px-3 py-1 active:opacity-70"
      >
        <Icon name="alert-outline" size={20} color="warning" />
        <Text variant="chip" color="warning" numberOfLines={3} className="flex-1">
          {reason}
        </Text>
        {!onOrderRest && <Icon name="chevron-right" color="warning" />}
      </Pressable>
      {onOrderRest && (
        <Pressable
          role="button"
          onPress={onOrderRest}
          className="max-w-[36%] justify-center rounded-2xl bg-primary-tint px-3 py-1 active:opacity-70"
        >
          <Text variant="chip" color="primary" className="text-center">
            Order the rest
          </Text>
        </Pressable>
      )}
    </View>
  );
}
