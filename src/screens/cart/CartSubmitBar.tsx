import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ActionBar, Button } from '../../components';
import { validateCartLine } from '../../domain/cartRules';
import { formatCount } from '../../domain/formatQuantity';
import { formatMoney } from '../../domain/money';
import {
  useCartConflicts,
  useCartCosts,
  useCartLines,
  useRefusedEdits,
} from '../../features/cart/cartHooks';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatSubmitBlocker } from './formatSubmitBlocker';
import { SubmitBlocker } from './SubmitBlocker';
import { SubmitSheet } from './SubmitSheet';

interface CartSubmitBarProps {
  /** False where the cost summary stands directly above the bar. */
  hasSubtotal: boolean;
  onShowLine(productId: string): void;
}

export function CartSubmitBar({ hasSubtotal, onShowLine }: CartSubmitBarProps) {
  const navigation = useNavigation();
  const site = useCurrentSite();
  const lines = useCartLines();
  const costs = useCartCosts();
  const conflictCount = useCartConflicts().length;
  const refusedCount = useRefusedEdits().length;
  const isLargeText = useIsLargeText();
  const [isConfirming, setIsConfirming] = useState(false);

  const readyLines = lines.filter(line => validateCartLine(line) === null);
  const blockedLines = lines.filter(line => validateCartLine(line) !== null);
  const [blockedLine] = blockedLines;
  const problem = blockedLine && validateCartLine(blockedLine);
  const isBlocked = conflictCount > 0 || refusedCount > 0 || blockedLines.length > 0;
  // At large text, the blocker and the subtotal together would leave no room for the lines.
  const isSubtotalShown = hasSubtotal && !(isLargeText && isBlocked);
  const subtotal = formatMoney(costs.subtotal, site.currency);

  function openConfirmation() {
    // Blurring commits a quantity that is still being typed.
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function renderNotice() {
    if (conflictCount > 0) {
      const openResolver = () => navigation.navigate('ConflictResolver');
      const reason = `Resolve ${formatCount(conflictCount, 'conflict')} to submit`;
      return <SubmitBlocker reason={reason} onPress={openResolver} />;
    }
    if (refusedCount > 0) {
      const reason = `Review ${formatCount(refusedCount, 'unsaved change')} to submit`;
      return <SubmitBlocker reason={reason} onPress={() => navigation.navigate('RefusedEdits')} />;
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
        {...(isSubtotalShown && { label: 'Subtotal', value: subtotal })}
        notice={renderNotice()}
      >
        <Button label="Submit order" isDisabled={isBlocked} onPress={openConfirmation} />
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
