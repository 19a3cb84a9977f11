import { useNavigation } from '@react-navigation/native';
import type { IconName } from '../../components';
import { formatCount } from '../../domain/formatQuantity';
import { useCartConflicts, useRefusedEdits } from '../../features/cart/cartHooks';
import { selectFailedOrders } from '../../features/orders/orderSelectors';
import { useInboundSummary } from '../../features/shipments/useInboundSummary';
import { useSiteSummary } from '../../features/sites/useSiteSummary';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenTab } from '../../navigation/useOpenTab';
import type { Tone } from '../../theme/tokens';

interface AttentionItem {
  count: number;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress(): void;
}

function useReceivingItems(): AttentionItem[] {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { dueToday, overdue, shipmentIdsToReview } = useInboundSummary();

  function openShipments([shipmentId, ...otherIds]: string[]) {
    if (shipmentId !== undefined && otherIds.length === 0) {
      navigation.navigate('ShipmentDetail', { shipmentId });
    } else {
      openTab('Shipments');
    }
  }

  return [
    {
      count: shipmentIdsToReview.length,
      icon: 'clipboard-alert-outline',
      tone: 'danger',
      title: `${formatCount(shipmentIdsToReview.length, 'receipt')} to review`,
      subtitle: 'Not counted until you confirm',
      onPress: () => openShipments(shipmentIdsToReview),
    },
    {
      count: overdue.length,
      icon: 'truck-alert-outline',
      tone: 'warning',
      title: `${formatCount(overdue.length, 'shipment')} overdue`,
      subtitle: 'Check with the carrier',
      onPress: () => openShipments(overdue.map(shipment => shipment.id)),
    },
    {
      count: dueToday.length,
      icon: 'truck-fast-outline',
      tone: 'info',
      title: `${formatCount(dueToday.length, 'shipment')} arriving today`,
      subtitle: [...new Set(dueToday.map(shipment => shipment.carrier))].join(', '),
      onPress: () => openShipments(dueToday.map(shipment => shipment.id)),
    },
  ];
}

/** What the user should act on now. */
export function useAttentionItems(): AttentionItem[] {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { data: summary } = useSiteSummary();
  const conflictCount = useCartConflicts().length;
  const refusedCount = useRefusedEdits().length;
  const failedOrders = useAppSelector(selectFailedOrders);
  const receivingItems = useReceivingItems();
  const replyCount = summary?.unreadTicketCount ?? 0;

  function openFailedOrders() {
    const [order, ...otherOrders] = failedOrders;
    if (order !== undefined && otherOrders.length === 0) {
      navigation.navigate('OrderDetail', { orderId: order.id });
    } else {
      openTab('Orders');
    }
  }

  const items: AttentionItem[] = [
    {
      count: failedOrders.length,
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: `${formatCount(failedOrders.length, 'order')} didn't go through`,
      subtitle: 'See why and return the lines to the cart',
      onPress: openFailedOrders,
    },
    {
      count: conflictCount,
      icon: 'call-split',
      tone: 'warning',
      title: formatCount(conflictCount, 'cart conflict'),
      subtitle: "Keep your quantity or your teammate's",
      onPress: () => navigation.navigate('ConflictResolver'),
    },
    {
      count: refusedCount,
      icon: 'cloud-alert-outline',
      tone: 'danger',
      title: `${formatCount(refusedCount, 'cart change')} not saved`,
      subtitle: 'See why and choose what to do',
      onPress: () => navigation.navigate('RefusedEdits'),
    },
    ...receivingItems,
    {
      count: replyCount,
      icon: 'message-reply-text-outline',
      tone: 'primary',
      title: formatCount(replyCount, 'new reply', 'new replies'),
      subtitle: 'From the helpdesk',
      onPress: () => navigation.navigate('Support'),
    },
  ];
  return items.filter(item => item.count > 0);
}
