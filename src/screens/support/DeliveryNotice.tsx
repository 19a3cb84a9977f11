import { Banner, Text } from '../../components';

const OFFLINE_MESSAGE = 'Available when online. Your draft is kept on this device.';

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
        message={isOffline || !errorMessage ? OFFLINE_MESSAGE : errorMessage}
        action={onRetry && { label: 'Retry', onPress: onRetry }}
      />
    );
  }
  if (errorMessage !== undefined) {
    return <Banner tone="danger" title="Draft not saved" message={errorMessage} />;
  }
  if (isOffline) {
    // One line, because a draft is written offline with the keyboard open.
    return (
      <Text variant="caption" className="text-center">
        <Text variant="captionStrong">Available when online</Text> · Your draft is kept
      </Text>
    );
  }
  return null;
}
