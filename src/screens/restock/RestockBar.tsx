import { ActionBar, Button } from '../../components';
import { calculateCartCosts } from '../../domain/cartRules';
import { formatCount } from '../../domain/formatQuantity';
import { formatMoney } from '../../domain/money';
import { useCartLines } from '../../features/cart/cartHooks';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useOpenTab } from '../../navigation/useOpenTab';

export function RestockBar() {
  const site = useCurrentSite();
  const lines = useCartLines();
  const openTab = useOpenTab();
  return (
    <ActionBar
      label={`Cart · ${formatCount(lines.length, 'part')}`}
      value={formatMoney(calculateCartCosts(lines, site).subtotal, site.currency)}
    >
      <Button label="Review cart" onPress={() => openTab('Cart')} />
    </ActionBar>
  );
}
