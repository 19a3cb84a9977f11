import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AllocationScreen } from '../screens/allocation/AllocationScreen';
import { ConflictResolverScreen } from '../screens/cart/ConflictResolverScreen';
import { RefusedEditsScreen } from '../screens/cart/RefusedEditsScreen';
import { ProductDetailScreen } from '../screens/catalog/ProductDetailScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { InvoiceDetailScreen } from '../screens/invoices/InvoiceDetailScreen';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ReceiveScreen } from '../screens/receive/ReceiveScreen';
import { RestockScreen } from '../screens/restock/RestockScreen';
import { SCANNER_OPTIONS } from '../screens/scanner/scannerOptions';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShipmentDetailScreen } from '../screens/shipments/ShipmentDetailScreen';
import { SiteSelectorScreen } from '../screens/sites/SiteSelectorScreen';
import { LowStockScreen } from '../screens/stock/LowStockScreen';
import { UnitDetailScreen } from '../screens/stock/UnitDetailScreen';
import { NewTicketScreen } from '../screens/support/NewTicketScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { TicketScreen } from '../screens/support/TicketScreen';
import type { RootStackParameters } from './routes';
import { SHEET_OPTIONS } from './sheetOptions';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParameters>();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SiteSelector" component={SiteSelectorScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="Invoices" component={InvoicesScreen} />
      <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="NewTicket" component={NewTicketScreen} />
      <Stack.Screen name="Ticket" component={TicketScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Allocation" component={AllocationScreen} options={SHEET_OPTIONS} />
      <Stack.Screen name="ConflictResolver" component={ConflictResolverScreen} />
      <Stack.Screen name="RefusedEdits" component={RefusedEditsScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="ShipmentDetail" component={ShipmentDetailScreen} />
      <Stack.Screen name="Receive" component={ReceiveScreen} />
      <Stack.Screen name="Restock" component={RestockScreen} />
      <Stack.Screen name="LowStock" component={LowStockScreen} />
      <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} options={SCANNER_OPTIONS} />
    </Stack.Navigator>
  );
}
