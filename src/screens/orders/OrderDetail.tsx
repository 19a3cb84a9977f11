import { View } from 'react-native';
import {
  Banner,
  Card,
  DetailSkeleton,
  Divider,
  QueryView,
  ScrollContent,
  SectionTitle,
  StatusChip,
  Text,
} from '../../components';
import { CostSummary } from '../../components/CostSummary';
import { DeliveryDetails } from '../../components/DeliveryDetails';
import { ReportProblemRow } from '../../components/ReportProblemRow';
import { formatDateTime } from '../../domain/formatDate';
import { ORDER_STATUSES } from '../../domain/orderStatus';
import { getPlacedOrder, type OrderView } from '../../features/orders/orderViews';
import { useOrder } from '../../features/orders/useOrder';
import { OrderActions } from './OrderActions';
import { OrderFailureCard } from './OrderFailureCard';
import { OrderLines } from './OrderLines';
import { OrderShipments } from './OrderShipments';
import { getOrderTitle } from './orderTexts';
import { OrderTimeline } from './OrderTimeline';
import { SupplierCopyRow } from './SupplierCopyRow';

const NOT_FOUND = {
  title: 'Order not found',
  message: 'It may have been withdrawn, or it belongs to another site.',
};

function OrderHeader({ order }: { order: OrderView }) {
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" selectable variant="title" className="shrink">
            {getOrderTitle(order)}
          </Text>
          <StatusChip {...ORDER_STATUSES[order.status]} />
        </View>
        <Text variant="caption">
          {formatDateTime(order.createdAt)} · {order.createdByName}
        </Text>
      </View>
      <Divider />
      <DeliveryDetails poNumber={order.poNumber} shipToAddress={order.shipToAddress} />
    </Card>
  );
}

function ReportOrderRow({ id, number }: { id: string; number: string }) {
  const prefill = { subject: `Problem with order ${number}`, order: { id, number } };
  return <ReportProblemRow recordName="order" prefill={prefill} />;
}

function OrderSections({ order }: { order: OrderView }) {
  const placedOrder = getPlacedOrder(order);
  return (
    <>
      {order.status === 'queued' && (
        <Banner
          tone="neutral"
          icon={ORDER_STATUSES.queued.icon}
          message="Saved on this device. It is sent automatically once the server can be reached."
        />
      )}
      {order.status === 'failed' && <OrderFailureCard order={order} />}
      <OrderHeader order={order} />
      {order.status !== 'failed' && <OrderTimeline order={order} />}
      {order.shipments.length > 0 && <OrderShipments shipments={order.shipments} />}
      <OrderLines order={order} />
      <SectionTitle title="Costs" />
      <CostSummary costs={order} currency={order.currency} />
      {placedOrder && <SupplierCopyRow order={placedOrder} />}
      {order.number && <ReportOrderRow id={order.id} number={order.number} />}
    </>
  );
}

interface OrderDetailProps {
  /** The order's identifier, or the `clientRequestId` of a queued order. */
  orderId: string;
  /** Called when the order's lines have gone back to the cart. */
  onClose?(): void;
}

export function OrderDetail({ orderId, onClose }: OrderDetailProps) {
  const { order, canWithdraw, canReturnToCart, ...query } = useOrder(orderId);
  return (
    <QueryView
      query={{ ...query, currentData: order }}
      skeleton={<DetailSkeleton />}
      notFound={NOT_FOUND}
    >
      {loadedOrder => (
        <>
          <ScrollContent onRefresh={query.refetch}>
            <OrderSections order={loadedOrder} />
          </ScrollContent>
          <OrderActions
            order={loadedOrder}
            canWithdraw={canWithdraw}
            canReturnToCart={canReturnToCart}
            onClose={onClose}
          />
        </>
      )}
    </QueryView>
  );
}
