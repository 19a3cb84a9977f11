import { Banner } from '../../components';

interface DeliveryNoticeProps {
  isOffline: boolean;
  hasFailed: boolean;
  errorMessage?: string;
  onRetry?(): void;
}

/** Says why a draft has not been sent, or cannot be. */
export function DeliveryNotice({
  isOffline,
  hasFailed,
  errorMessage,
  onRetry,
}: DeliveryNoticeProps) {
  if (isOffline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        title="Available when online"
        message="Your draft is kept on this device."
      />
    );
  }
  if (errorMessage === undefined) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      title={hasFailed ? 'Not sent' : 'Draft not saved'}
      message={errorMessage}
      action={hasFailed && onRetry ? { label: 'Retry', onPress: onRetry } : undefined}
    />
  );
}
