import { useNavigation } from '@react-navigation/native';
import { getProductName, getUnitCode } from '../../domain/catalogNames';
import { formatCount } from '../../domain/formatQuantity';
import type { OrderView } from '../../features/orders/orderViews';
import { useToast } from '../../hooks/useToast';
import type { LeftOutItem } from '../../navigation/routes';
import type { RestoredOrder, ReturnedOrder } from '../../sync/restoreOrder';
import type { AllocationReference } from '../../sync/serverCart';

type ReturnResult = RestoredOrder & Partial<ReturnedOrder>;

function listLeftOutItems(order: OrderView, result: ReturnResult): LeftOutItem[] {
  function createItem({ productId, storageUnitId }: AllocationReference, reason: string) {
    const line = order.lines.find(other => other.productId === productId);
    const allocation = line?.allocations.find(other => other.storageUnitId === storageUnitId);
    return { productName: getProductName(line), unitCode: getUnitCode(allocation), reason };
  }

  const { alreadyOrdered = [], editedSince } = result;
  return [
    ...alreadyOrdered.map(item =>
      createItem(item, `Already ordered in ${item.orderNumber ?? 'a queued order'}`),
    ),
    ...editedSince.map(item => createItem(item, 'The cart keeps your newer quantity')),
  ];
}

/** Returns a function that opens the cart and lists what the order did not return to it. */
export function useShowReturnedOrder(order: OrderView) {
  const navigation = useNavigation();
  const showToast = useToast();

  return function showReturnedOrder(result: ReturnResult) {
    const leftOutItems = listLeftOutItems(order, result);
    // A toast would cover the list of those items.
    if (leftOutItems.length === 0) {
      showToast({ message: `Returned ${formatCount(result.restoredCount, 'item')} to the cart` });
    }
    navigation.navigate('Tabs', { screen: 'Cart', params: { leftOutItems } }, { pop: true });
  };
}
