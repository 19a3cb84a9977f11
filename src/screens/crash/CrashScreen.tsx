import type { FallbackProps } from 'react-error-boundary';
import { FailureScreen } from './FailureScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <FailureScreen
      title="This screen stopped working"
      message="Your cart and your unsent work are still saved on this device."
      action={{ label: 'Back to Home', onPress: resetErrorBoundary }}
    />
  );
}
