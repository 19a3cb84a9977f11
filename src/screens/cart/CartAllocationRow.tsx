import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Avatar, Icon, Text, type IconName } from '../../components';
import { announce } from '../../components/announce';
import { CartStepper } from '../../components/cart/CartStepper';
import { isAvailable } from '../../domain/cartRules';
import { getProductName, getUnitCode } from '../../domain/catalogNames';
import { formatUnitArea } from '../../domain/storageUnit';
import { useTeammateEdit } from '../../features/cart/cartHooks';
import type { CartLine, CartLineAllocation } from '../../features/cart/cartSelectors';
import { useCartEditing } from '../../hooks/useCartEditing';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const FLASH_FADE_MS = 400;
// Online, an edit is sent within this time, and its mark would only flicker.
const PENDING_MARK_DELAY_MS = 700;

function Flash({ isVisible }: { isVisible: boolean }) {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: FLASH_FADE_MS }),
  }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.warningTint }, fadeStyle]}
    />
  );
}

function Mark({ icon, label, color }: { icon: IconName; label: string; color: ColorName }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon isInline name={icon} size={14} color={color} />
      <Text variant="chip" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface CartAllocationRowProps {
  line: CartLine;
  allocation: CartLineAllocation;
  onFocusChange(isFocused: boolean): void;
}

export function CartAllocationRow({ line, allocation, onFocusChange }: CartAllocationRowProps) {
  const { productId, product } = line;
  const { storageUnitId, storageUnit, quantity, isPending, hasConflict, isRefused } = allocation;
  const { applyEdits, applyEditsWithUndo } = useCartEditing();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const teammateName = useTeammateEdit(productId, storageUnitId);
  const isUnresolved = hasConflict || isRefused;
  // An unresolved row shows the user's quantity, not the teammate's.
  const editorName = isUnresolved ? null : teammateName;
  const isFlashing = editorName !== null;
  // An animated style is costly to create, so the flash is mounted only until it has faded.
  const isFlashMounted = useDebouncedValue(isFlashing, FLASH_FADE_MS) || isFlashing;
  const isUnsent = useDebouncedValue(isPending, PENDING_MARK_DELAY_MS) && isPending;
  const unitCode = getUnitCode(storageUnit);
  const label = `${getProductName(product)} in ${unitCode}`;

  // Only a new edit is announced: the user's own change of `quantity` is not the teammate's.
  const announceEdit = useEffectEvent((name: string) => {
    if (navigation.isFocused()) {
      announce(`${name} changed ${label} to ${quantity}`);
    }
  });
  useEffect(() => {
    if (editorName) {
      announceEdit(editorName);
    }
  }, [editorName]);

  function changeQuantity(nextQuantity: number, seenQuantity: number | undefined) {
    const edit = { productId, storageUnitId, quantity: nextQuantity, seenQuantity };
    return nextQuantity > 0
      ? applyEdits([edit])
      : applyEditsWithUndo(
          [{ ...edit, seenQuantity: seenQuantity ?? quantity }],
          `Removed ${label}`,
        );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 px-4 py-2">
      {isFlashMounted && <Flash isVisible={isFlashing} />}
      <View className={isLargeText ? 'w-full' : 'min-w-24 flex-1'}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" color={isAvailable(storageUnit) ? 'text' : 'danger'}>
            {unitCode}
          </Text>
          {editorName && <Avatar name={editorName} size="small" />}
          {hasConflict && <Mark icon="call-split" label="Conflict" color="danger" />}
          {isRefused && <Mark icon="cloud-alert-outline" label="Not saved" color="danger" />}
          {isUnsent && !isUnresolved && (
            <Mark icon="cloud-upload-outline" label="Not sent" color="secondaryText" />
          )}
        </View>
        {storageUnit && <Text variant="caption">{formatUnitArea(storageUnit)}</Text>}
      </View>
      <CartStepper
        label={`Quantity of ${label}`}
        quantity={quantity}
        isDisabled={hasConflict || !isAvailable(product)}
        onChange={changeQuantity}
        onFocusChange={onFocusChange}
      />
    </View>
  );
}
