import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { ActionBar, Button, Icon, Text } from '../../components';
import { calculateCartCosts, validateCartLine } from '../../domain/cartRules';
import { formatCount } from '../../domain/formatQuantity';
import { formatMoney } from '../../domain/money';
import { useCartConflicts, useCartLines } from '../../features/cart/cartHooks';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { formatSubmitBlocker } from './cartTexts';
import { SubmitSheet } from './SubmitSheet';

function BlockerLink({ reason, onPress }: { reason: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={reason}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 rounded-2xl bg-warning-tint py-1 pl-3 pr-2 active:opacity-70"
    >
      <Icon name="alert-outline" size={20} color="warning" />
      <Text variant="captionStrong" color="warning" numberOfLines={3} className="flex-1">
        {reason}
      </Text>
      <Icon name="chevron-right" color="warning" />
    </Pressable>
  );
}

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
      return <BlockerLink reason="Resolve the conflicts to submit" onPress={openResolver} />;
    }
    if (!blockedLine || !problem) {
      return null;
    }
    const otherCount = blockedLines.length - 1;
    const suffix = otherCount > 0 ? ` (${otherCount} more to fix)` : '';
    return (
      <>
        <BlockerLink
          reason={formatSubmitBlocker(blockedLine, problem) + suffix}
          onPress={() => onShowLine(blockedLine.productId)}
        />
        {readyLines.length > 0 && (
          <Button
            label={`Order only ${formatCount(readyLines.length, 'ready line')}`}
            variant="secondary"
            size="medium"
            onPress={openConfirmation}
          />
        )}
      </>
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
        lines={readyLines}
        skippedLineCount={blockedLines.length}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
