import { Card, SectionTitle } from '../../components';
import { CostSummary } from '../../components/CostSummary';
import { DeliveryDetails } from '../../components/DeliveryDetails';
import { useCartCosts } from '../../features/cart/cartHooks';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

export function CartSummary() {
  const site = useCurrentSite();
  const costs = useCartCosts();
  // In landscape, the title would push the total out of view.
  const isShortWindow = useIsShortWindow();
  return (
    <>
      {!isShortWindow && <SectionTitle title="Summary" />}
      <CostSummary costs={costs} currency={site.currency} />
      <Card>
        <DeliveryDetails poNumber={site.blanketPoNumber} shipToAddress={site.shipToAddress} />
      </Card>
    </>
  );
}
