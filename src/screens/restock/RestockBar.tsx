import { KeyboardController } from 'react-native-keyboard-controller';
import { ActionBar, Button } from '../../components';
import { formatCount } from '../../domain/formatQuantity';
import { formatMoney } from '../../domain/money';
import { useCartCosts, useCartLines } from '../../features/cart/cartHooks';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenTab } from '../../navigation/useOpenTab';

export function RestockBar() {
  const site = useCurrentSite();
  const lines = useCartLines();
  const costs = useCartCosts();
  const openTab = useOpenTab();
  const isLargeText = useIsLargeText();
  const summary = {
    label: `Cart · ${formatCount(lines.length, 'part')}`,
    value: formatMoney(costs.subtotal, site.currency),
  };

  async function reviewCart() {
    // Leaving unmounts the rows, so a quantity that is being typed has to be committed first.
    await KeyboardController.dismiss();
    openTab('Cart');
  }

  // At large text, the camera and the summary together would leave no room for a row.
  return (
    <ActionBar {...(!isLargeText && summary)}>
      <Button label="Review cart" onPress={reviewCart} />
    </ActionBar>
  );
}
