import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { getTrackingUrl } from '../domain/trackingUrl';
import { useToast } from '../hooks/useToast';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TrackingRowProps {
  carrier: string;
  trackingNumber: string;
}

export function TrackingRow({ carrier, trackingNumber }: TrackingRowProps) {
  const { clipboard, systemBrowser } = useServices();
  const showToast = useToast();
  const trackingUrl = getTrackingUrl({ carrier, trackingNumber });

  function copyTrackingNumber() {
    clipboard.copyText(trackingNumber);
    showToast({ message: 'Tracking number copied' });
  }

  async function openTrackingPage(url: string) {
    try {
      await systemBrowser.openUrl(url);
    } catch {
      showToast({ tone: 'danger', message: "Couldn't open the tracking page." });
    }
  }

  return (
    <View className="flex-row flex-wrap items-center rounded-2xl bg-background py-1.5 pl-3 pr-1">
      <View className="shrink">
        <Text variant="label">{carrier}</Text>
        <Text selectable variant="strong">
          {trackingNumber}
        </Text>
      </View>
      <View className="ml-auto flex-row">
        <IconButton
          icon="content-copy"
          color="primary"
          label="Copy tracking number"
          onPress={copyTrackingNumber}
        />
        {trackingUrl && (
          <IconButton
            icon="open-in-new"
            color="primary"
            label={`Track with ${carrier}`}
            onPress={() => openTrackingPage(trackingUrl)}
          />
        )}
      </View>
    </View>
  );
}
