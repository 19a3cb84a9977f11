import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message?: string;
  onRetry(): void;
}

export function ErrorState({
  message = "This couldn't be loaded. Try again in a moment.",
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Something went wrong"
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
