import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { EmptyState, ScrollContent } from '../../components';
import { HeaderBar } from '../../components/HeaderBar';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <View className="flex-1 bg-background">
      <HeaderBar title="Stowline" />
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="This screen stopped working"
          message="Your cart and your unsent work are still saved on this device."
          action={{ label: 'Back to Home', onPress: resetErrorBoundary }}
        />
      </ScrollContent>
    </View>
  );
}
