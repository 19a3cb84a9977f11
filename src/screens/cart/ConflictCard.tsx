import { Pressable, View } from 'react-native';
import { Banner, Icon, Stepper, Text } from '../../components';
import { MAXIMUM_QUANTITY } from '../../domain/cartRules';
import { formatRecentTime } from '../../domain/formatDate';
import { formatQuantity } from '../../domain/formatQuantity';
import type { CartConflict } from '../../features/cart/cartSelectors';
import { useProduct, useStorageUnit } from '../../features/catalog/catalogHooks';
import { AllocationCard, formatAllocationName } from './AllocationCard';
import { getChosenQuantity, type ConflictChoice } from './conflictChoices';

function formatSideQuantity(quantity: number): string {
  return quantity === 0 ? 'Removed' : formatQuantity(quantity);
}

interface SideProps {
  label: string;
  value: string;
  editorName: string;
  editedAt: string | null;
  isSelected: boolean;
  onPress(): void;
}

function Side({ label, value, editorName, editedAt, isSelected, onPress }: SideProps) {
  const editTime = editedAt && formatRecentTime(editedAt);
  const surfaceClass = isSelected ? 'border-primary bg-primary-tint' : 'border-raised bg-raised';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[label, value, editorName, editTime].filter(Boolean).join(', ')}
      onPress={onPress}
      className={`min-w-32 flex-1 gap-1 rounded-2xl border-2 p-3 active:opacity-70 ${surfaceClass}`}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="label">{label}</Text>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'secondaryText'}
        />
      </View>
      <Text variant="title">{value}</Text>
      <View>
        <Text variant="captionStrong">{editorName}</Text>
        {editTime && <Text variant="caption">{editTime}</Text>}
      </View>
    </Pressable>
  );
}

interface ConflictCardProps {
  conflict: CartConflict;
  choice: ConflictChoice | undefined;
  onChoose(choice: ConflictChoice): void;
}

export function ConflictCard({ conflict, choice, onChoose }: ConflictCardProps) {
  const { theirs } = conflict;
  const product = useProduct(conflict.productId);
  const unit = useStorageUnit(conflict.storageUnitId);
  return (
    <AllocationCard product={product} unit={unit}>
      {theirs.orderNumber && (
        <Banner
          tone="info"
          title={`Already ordered in ${theirs.orderNumber}`}
          message="Keep yours only if you want to order it again."
        />
      )}
      <View role="radiogroup" aria-label="Quantity to keep" className="flex-row flex-wrap gap-2">
        <Side
          label="Mine"
          value={formatSideQuantity(conflict.quantity)}
          editorName="You"
          editedAt={conflict.editedAt}
          isSelected={choice?.side === 'mine'}
          onPress={() => onChoose({ side: 'mine' })}
        />
        <Side
          label="Theirs"
          value={theirs.orderId ? 'Ordered' : formatSideQuantity(theirs.quantity)}
          editorName={theirs.updatedByName ?? 'A teammate'}
          editedAt={theirs.updatedAt}
          isSelected={choice?.side === 'theirs'}
          onPress={() => onChoose({ side: 'theirs' })}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Text
          variant="captionStrong"
          color={choice?.side === 'typed' ? 'primary' : 'secondaryText'}
          className="min-w-24 flex-1"
        >
          {choice ? 'Quantity in the cart' : 'Or enter a quantity'}
        </Text>
        <Stepper
          label={`Quantity of ${formatAllocationName(product, unit)}`}
          value={getChosenQuantity(conflict, choice ?? { side: 'mine' })}
          maximum={MAXIMUM_QUANTITY}
          onChange={quantity => onChoose({ side: 'typed', quantity })}
        />
      </View>
    </AllocationCard>
  );
}
