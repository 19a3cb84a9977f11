import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TicketPrefill } from '../domain/ticketPrefill';

/** An allocation of a failed or withdrawn order that did not go back into the cart. */
export interface LeftOutItem {
  productName: string;
  unitCode: string;
  reason: string;
}

export type TabParameters = {
  Home: undefined;
  Catalog: undefined;
  Cart: { leftOutItems: LeftOutItem[] } | undefined;
  Orders: { submittedOrderId: string } | undefined;
  Shipments: undefined;
};

export type ScannerParameters =
  | { mode: 'anything' }
  | { mode: 'storageUnit'; productId: string }
  | { mode: 'shipment' }
  | { mode: 'receiveLine'; shipmentId: string };

export type RootStackParameters = {
  Tabs: NavigatorScreenParams<TabParameters> | undefined;
  SiteSelector: undefined;
  ProductDetail: { productId: string };
  Allocation: { productId: string; storageUnitId?: string };
  ConflictResolver: undefined;
  RefusedEdits: undefined;
  /** A queued order's `orderId` is its clientRequestId. */
  OrderDetail: { orderId: string };
  ShipmentDetail: { shipmentId: string };
  Receive: { shipmentId: string };
  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
  Support: undefined;
  NewTicket: { prefill?: TicketPrefill } | undefined;
  Ticket: { ticketId: string };
  Notifications: undefined;
  Settings: undefined;
  Scanner: ScannerParameters;
  Restock: undefined;
  LowStock: undefined;
  UnitDetail: { storageUnitId: string };
};

export type DrawerParameters = {
  Main: NavigatorScreenParams<RootStackParameters>;
};

export type StackScreenProps<Name extends keyof RootStackParameters> = NativeStackScreenProps<
  RootStackParameters,
  Name
>;

// Types useNavigation() in every screen.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParameters {}
  }
}
