import { useState } from 'react';
import { View } from 'react-native';
import { ActionBar, Button, EmptyState, PagedList, Screen, Text } from '../../components';
import { useCartConflicts } from '../../features/cart/cartHooks';
import type { CartConflict } from '../../features/cart/cartSelectors';
import { resolveConflicts } from '../../features/cart/cartThunks';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenTab } from '../../navigation/useOpenTab';
import { ConflictCard } from './ConflictCard';
import {
  getChosenQuantity,
  getConflictKey,
  getDefaultChoice,
  type ConflictChoice,
} from './conflictChoices';

function ChooseAllButtons({ onChoose }: { onChoose(side: 'mine' | 'theirs'): void }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {(['mine', 'theirs'] as const).map(side => (
        <Button
          key={side}
          label={`Keep all ${side}`}
          variant="outline"
          size="medium"
          className="grow"
          onPress={() => onChoose(side)}
        />
      ))}
    </View>
  );
}

function ConflictList({ conflicts }: { conflicts: CartConflict[] }) {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const [choices, setChoices] = useState<Record<string, ConflictChoice>>({});

  const getChoice = (conflict: CartConflict) =>
    choices[getConflictKey(conflict)] ?? getDefaultChoice(conflict);
  const resolutions = conflicts.flatMap(conflict => {
    const choice = getChoice(conflict);
    return choice ? [{ conflict, quantity: getChosenQuantity(conflict, choice) }] : [];
  });

  const [applyChoices, isApplying] = useAsyncAction(async () => {
    await dispatch(resolveConflicts(resolutions));
    if (resolutions.length === conflicts.length) {
      openTab('Cart');
    }
  });

  // An ordered allocation keeps its default: ordering it again takes a tap on its own card.
  function chooseAll(side: 'mine' | 'theirs') {
    const entries = conflicts.map(conflict => [
      getConflictKey(conflict),
      getDefaultChoice(conflict) ?? { side },
    ]);
    setChoices(Object.fromEntries(entries));
  }

  return (
    <>
      <PagedList
        items={conflicts}
        getKey={getConflictKey}
        header={
          <>
            <Text color="secondaryText">
              A teammate changed the cart first. Choose which quantity to keep.
            </Text>
            {conflicts.length > 1 && <ChooseAllButtons onChoose={chooseAll} />}
          </>
        }
        renderItem={conflict => (
          <ConflictCard
            key={getConflictKey(conflict)}
            conflict={conflict}
            choice={getChoice(conflict)}
            onChoose={choice => setChoices({ ...choices, [getConflictKey(conflict)]: choice })}
          />
        )}
        hasInputs
      />
      <ActionBar label="Chosen" value={`${resolutions.length} of ${conflicts.length}`}>
        <Button
          label="Apply"
          isDisabled={resolutions.length === 0}
          isLoading={isApplying}
          onPress={applyChoices}
        />
      </ActionBar>
    </>
  );
}

export function ConflictResolverScreen() {
  const openTab = useOpenTab();
  const conflicts = useCartConflicts();
  return (
    <Screen title="Conflicts">
      {conflicts.length > 0 ? (
        <ConflictList conflicts={conflicts} />
      ) : (
        <EmptyState
          icon="check-all"
          tone="success"
          title="Nothing to resolve"
          message="Everyone's changes to the cart agree."
          action={{ label: 'Open the cart', onPress: () => openTab('Cart') }}
        />
      )}
    </Screen>
  );
}
