import { EmptyState } from './EmptyState';

interface OfflineStateProps {
  message?: string;
  onRetry?(): void;
}

export function OfflineState({
  message = "This needs a connection. It will load when you're back in range.",
  onRetry,
}: OfflineStateProps) {
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title="Available when online"
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
