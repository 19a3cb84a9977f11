import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function Detail({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon isInline name={icon} size={20} color="primary" />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        <Text selectable>{value}</Text>
      </View>
    </View>
  );
}

interface DeliveryDetailsProps {
  poNumber: string;
  shipToAddress: string;
}

/** Where an order is charged and delivered. */
export function DeliveryDetails({ poNumber, shipToAddress }: DeliveryDetailsProps) {
  return (
    <View className="gap-3">
      <Detail icon="file-document-outline" label="Blanket PO" value={poNumber} />
      <Detail icon="map-marker-outline" label="Ship to" value={shipToAddress} />
    </View>
  );
}
