import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ActionBar, Button } from '../../components';
import type { RestockPlan } from '../../features/stock/stockThunks';

interface UnitActionBarProps {
  /** Null for a unit without a part, and undefined while it loads. */
  plan: RestockPlan | null | undefined;
  onCount(): void;
}

export function UnitActionBar({ plan, onCount }: UnitActionBarProps) {
  const navigation = useNavigation();

  function openAllocation({ product, edit }: RestockPlan) {
    navigation.navigate('Allocation', { productId: product.id, storageUnitId: edit.storageUnitId });
  }

  return (
    <ActionBar>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Count"
          icon="tally-mark-5"
          variant={plan === null ? 'primary' : 'secondary'}
          className="grow"
          onPress={onCount}
        />
        {plan && (
          <Button
            label={plan.edit.seenQuantity > 0 ? 'Edit in cart' : 'Add to cart'}
            icon="cart-plus"
            className="grow"
            onPress={() => openAllocation(plan)}
          />
        )}
      </View>
    </ActionBar>
  );
}
