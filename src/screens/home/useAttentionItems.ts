import { useNavigation } from '@react-navigation/native';
import type { IconName } from '../../components';
import { formatCount } from '../../domain/formatQuantity';
import { useCartConflicts } from '../../features/cart/cartHooks';
import { selectFailedOrders } from '../../features/orders/orderSelectors';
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

/** What the user should act on now, most urgent first. */
export function useAttentionItems(): AttentionItem[] {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { data: summary } = useSiteSummary();
  const conflictCount = useCartConflicts().length;
  const failedOrderCount = useAppSelector(state => selectFailedOrders(state).length);
  const replyCount = summary?.unreadTicketCount ?? 0;

  const items: AttentionItem[] = [
    {
      count: failedOrderCount,
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: `${formatCount(failedOrderCount, 'order')} didn't go through`,
      subtitle: 'See why and return the lines to the cart',
      onPress: () => openTab('Orders'),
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
