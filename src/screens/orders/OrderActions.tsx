import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ActionBar, Button } from '../../components';
import { selectFailedOrders } from '../../features/orders/orderSelectors';
import {
  dismissFailedOrder,
  returnOrderToCart,
  withdrawOrder,
} from '../../features/orders/orderThunks';
import { getPlacedOrder, type OrderView } from '../../features/orders/orderViews';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useOpenTab } from '../../navigation/useOpenTab';
import { ExportPdfButton } from './ExportPdfButton';
import { ReorderButton } from './ReorderButton';
import { useShowReturnedOrder } from './useShowReturnedOrder';

interface ActionProps {
  order: OrderView;
  onClose?(): void;
}

function ButtonBar({ children }: PropsWithChildren) {
  return (
    <ActionBar>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </ActionBar>
  );
}

function QueuedOrderActions({ order, onClose }: ActionProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirmation();
  const showReturnedOrder = useShowReturnedOrder(order);

  const [withdraw] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Withdraw this order?',
      message: "It hasn't been sent. Its lines go back to the cart.",
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep it queued',
    });
    if (isConfirmed) {
      showReturnedOrder(await dispatch(withdrawOrder(order.clientRequestId)));
      onClose?.();
    }
  });

  return (
    <ActionBar>
      <Button label="Withdraw order" icon="undo-variant" variant="secondary" onPress={withdraw} />
    </ActionBar>
  );
}

function FailedOrderActions({ order, onClose }: ActionProps) {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const confirm = useConfirmation();
  const showReturnedOrder = useShowReturnedOrder(order);
  // Only the device that submitted the order keeps it among the things that need attention.
  const canDismiss = useAppSelector(selectFailedOrders).some(({ id }) => id === order.id);

  const [returnToCart, isReturning] = useAsyncAction(async () => {
    showReturnedOrder(await dispatch(returnOrderToCart(order)));
    onClose?.();
  });

  const [dismiss] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Dismiss this order?',
      message: "Its lines won't be returned to the cart.",
      confirmLabel: 'Dismiss order',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(dismissFailedOrder(order.clientRequestId));
      onClose?.();
      openTab('Orders');
    }
  });

  return (
    <ButtonBar>
      {canDismiss && (
        <Button label="Dismiss" variant="secondary" className="grow" onPress={dismiss} />
      )}
      <Button
        label="Return to cart"
        icon="cart-arrow-down"
        className="grow"
        isLoading={isReturning}
        onPress={returnToCart}
      />
    </ButtonBar>
  );
}

interface OrderActionsProps extends ActionProps {
  canWithdraw: boolean;
  canReturnToCart: boolean;
}

export function OrderActions({ canWithdraw, canReturnToCart, ...props }: OrderActionsProps) {
  const placedOrder = getPlacedOrder(props.order);
  if (props.order.status === 'queued') {
    return canWithdraw ? <QueuedOrderActions {...props} /> : null;
  }
  if (placedOrder === null) {
    return canReturnToCart ? <FailedOrderActions {...props} /> : null;
  }
  return (
    <ButtonBar>
      <ReorderButton lines={placedOrder.lines} />
      <ExportPdfButton order={placedOrder} />
    </ButtonBar>
  );
}
