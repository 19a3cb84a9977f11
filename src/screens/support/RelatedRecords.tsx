import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components';
import type { Ticket } from '../../services/generated';

const BUTTON_STYLE = { variant: 'secondary', size: 'medium', className: 'max-w-full' } as const;

export function RelatedRecords({ ticket }: { ticket: Ticket }) {
  const navigation = useNavigation();
  const { orderId, shipmentId, invoiceId } = ticket;
  if (!orderId && !shipmentId && !invoiceId) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {orderId && (
        <Button
          {...BUTTON_STYLE}
          icon="clipboard-text-outline"
          label={`Order ${ticket.orderNumber}`}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      )}
      {shipmentId && (
        <Button
          {...BUTTON_STYLE}
          icon="truck-outline"
          label={`Shipment ${ticket.shipmentNumber}`}
          onPress={() => navigation.navigate('ShipmentDetail', { shipmentId })}
        />
      )}
      {invoiceId && (
        <Button
          {...BUTTON_STYLE}
          icon="receipt-text-outline"
          label={`Invoice ${ticket.invoiceNumber}`}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
        />
      )}
    </View>
  );
}
