import { View } from 'react-native';
import { ActionBar, Button, EmptyState, PagedList, Screen, Text } from '../../components';
import { formatCount } from '../../domain/formatQuantity';
import { useRefusedEdits } from '../../features/cart/cartHooks';
import type { RefusedEdit } from '../../features/cart/cartSelectors';
import { useCartEditing } from '../../hooks/useCartEditing';
import { useOpenTab } from '../../navigation/useOpenTab';
import { getRefusalReason } from './describeRefusals';
import { RefusedEditCard } from './RefusedEditCard';

function RefusedEditList({ edits }: { edits: RefusedEdit[] }) {
  const { applyEdits, applyEditsWithUndo } = useCartEditing();
  const canRetryAll = edits.every(edit => getRefusalReason(edit).canRetry);

  function discardEdits(discardedEdits: RefusedEdit[]) {
    return applyEditsWithUndo(
      discardedEdits.map(edit => ({
        ...edit,
        quantity: edit.storedQuantity,
        seenQuantity: edit.quantity,
      })),
      `Discarded ${formatCount(discardedEdits.length, 'change')}`,
    );
  }

  return (
    <>
      <PagedList
        items={edits}
        getKey={edit => `${edit.productId} ${edit.storageUnitId}`}
        header={
          <Text color="secondaryText">
            These changes to the cart are only on this device. Your teammates don&apos;t see them.
          </Text>
        }
        renderItem={edit => (
          <RefusedEditCard
            edit={edit}
            onDiscard={() => discardEdits([edit])}
            onRetry={() => applyEdits([edit])}
          />
        )}
      />
      {edits.length > 1 && (
        <ActionBar>
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Discard all"
              variant="outline"
              className="grow"
              onPress={() => discardEdits(edits)}
            />
            {canRetryAll && (
              <Button label="Try all again" className="grow" onPress={() => applyEdits(edits)} />
            )}
          </View>
        </ActionBar>
      )}
    </>
  );
}

export function RefusedEditsScreen() {
  const openTab = useOpenTab();
  const edits = useRefusedEdits();
  return (
    <Screen title="Changes not saved">
      {edits.length > 0 ? (
        <RefusedEditList edits={edits} />
      ) : (
        <EmptyState
          icon="check-all"
          tone="success"
          title="Nothing to review"
          message="No change to the cart needs your decision."
          action={{ label: 'Open the cart', onPress: () => openTab('Cart') }}
        />
      )}
    </Screen>
  );
}
