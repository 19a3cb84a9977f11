import { useNavigation } from '@react-navigation/native';
import { Banner, Button, Card, Sheet } from '../../components';
import { CostSummary } from '../../components/CostSummary';
import { DeliveryDetails } from '../../components/DeliveryDetails';
import { useServices } from '../../context/ServicesContext';
import { calculateCartCosts, getBlanketPoExcess } from '../../domain/cartRules';
import { formatCount, formatQuantity } from '../../domain/formatQuantity';
import { formatMoney } from '../../domain/money';
import type { CartLine } from '../../features/cart/cartSelectors';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { submitOrder } from '../../features/orders/orderThunks';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { MAXIMUM_ALLOCATION_COUNT } from '../../sync/cartSequence';
import { limitOrderLines } from './limitOrderLines';

interface SubmitSheetProps {
  isOpen: boolean;
  readyLines: CartLine[];
  skippedLineCount: number;
  onClose(): void;
}

function countAllocations(lines: CartLine[]): number {
  return lines.reduce((count, line) => count + line.allocations.length, 0);
}

export function SubmitSheet({ isOpen, readyLines, skippedLineCount, onClose }: SubmitSheetProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const site = useCurrentSite();
  const isOffline = useAppSelector(selectIsOffline);
  const lines = limitOrderLines(readyLines, MAXIMUM_ALLOCATION_COUNT);
  const deferredCount = countAllocations(readyLines) - countAllocations(lines);

  const [placeOrder, isPlacing] = useAsyncAction(async () => {
    const submittedOrderId = await dispatch(submitOrder(lines)).finally(onClose);
    haptics.play('success');
    navigation.navigate('Tabs', { screen: 'Orders', params: { submittedOrderId } });
  });

  const costs = calculateCartCosts(lines, site);
  const excess = getBlanketPoExcess(costs.total, site);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Review your order"
      subtitle={`${formatCount(lines.length, 'line')} for ${site.name}`}
      footer={
        <Button
          label={`Place order · ${formatMoney(costs.total, site.currency)}`}
          isLoading={isPlacing}
          isDisabled={lines.length === 0}
          onPress={placeOrder}
        />
      }
    >
      {deferredCount > 0 && (
        <Banner
          tone="warning"
          title="This cart needs more than one order"
          message={`An order restocks up to ${formatCount(MAXIMUM_ALLOCATION_COUNT, 'storage unit')}. Place this one, then submit the cart again for the other ${formatQuantity(deferredCount)}.`}
        />
      )}
      {excess && (
        <Banner
          tone="warning"
          title={`${formatMoney(excess, site.currency)} over the blanket PO`}
          message={`Its balance is ${formatMoney(site.blanketPoRemaining, site.currency)}. You can still order; your organization decides whether to approve.`}
        />
      )}
      {skippedLineCount > 0 && (
        <Banner
          tone="info"
          message={`${formatCount(skippedLineCount, 'unfinished line')} will stay in the cart.`}
        />
      )}
      {isOffline && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message="You're offline. The order is saved on this device and sent when you reconnect."
        />
      )}
      <CostSummary costs={costs} currency={site.currency} />
      <Card>
        <DeliveryDetails poNumber={site.blanketPoNumber} shipToAddress={site.shipToAddress} />
      </Card>
    </Sheet>
  );
}
