import { Banner } from '../../components';

const DRAFT_KEPT = 'Your draft is kept on this device.';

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
  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        title="Not sent"
        message={isOffline || !errorMessage ? `Available when online. ${DRAFT_KEPT}` : errorMessage}
        action={onRetry && { label: 'Retry', onPress: onRetry }}
      />
    );
  }
  if (errorMessage !== undefined) {
    return <Banner tone="danger" title="Draft not saved" message={errorMessage} />;
  }
  if (isOffline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        title="Available when online"
        message={DRAFT_KEPT}
      />
    );
  }
  return null;
}
