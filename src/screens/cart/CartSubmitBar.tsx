import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ActionBar, Button } from '../../components';
import { calculateCartCosts, validateCartLine } from '../../domain/cartRules';
import { formatMoney } from '../../domain/money';
import { useCartConflicts, useCartLines } from '../../features/cart/cartHooks';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { formatSubmitBlocker } from './formatSubmitBlocker';
import { SubmitBlocker } from './SubmitBlocker';
import { SubmitSheet } from './SubmitSheet';

export function CartSubmitBar({ onShowLine }: { onShowLine(productId: string): void }) {
  const navigation = useNavigation();
  const site = useCurrentSite();
  const lines = useCartLines();
  const hasConflicts = useCartConflicts().length > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  const readyLines = lines.filter(line => validateCartLine(line) === null);
  const blockedLines = lines.filter(line => validateCartLine(line) !== null);
  const [blockedLine] = blockedLines;
  const problem = blockedLine && validateCartLine(blockedLine);

  function openConfirmation() {
    // Blurring commits a quantity that is still being typed.
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function renderNotice() {
    if (hasConflicts) {
      const openResolver = () => navigation.navigate('ConflictResolver');
      return <SubmitBlocker reason="Resolve the conflicts to submit" onPress={openResolver} />;
    }
    if (!blockedLine || !problem) {
      return null;
    }
    const otherCount = blockedLines.length - 1;
    const suffix = otherCount > 0 ? ` (${otherCount} more to fix)` : '';
    return (
      <SubmitBlocker
        reason={formatSubmitBlocker(blockedLine, problem) + suffix}
        onPress={() => onShowLine(blockedLine.productId)}
        onOrderRest={readyLines.length > 0 ? openConfirmation : undefined}
      />
    );
  }

  return (
    <>
      <ActionBar
        label="Subtotal"
        value={formatMoney(calculateCartCosts(lines, site).subtotal, site.currency)}
        notice={renderNotice()}
      >
        <Button
          label="Submit order"
          isDisabled={hasConflicts || blockedLines.length > 0}
          onPress={openConfirmation}
        />
      </ActionBar>
      <SubmitSheet
        isOpen={isConfirming}
        readyLines={readyLines}
        skippedLineCount={blockedLines.length}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
