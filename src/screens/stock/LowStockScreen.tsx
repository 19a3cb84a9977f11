import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ErrorState, IconButton, ListSkeleton, Screen, SplitView } from '../../components';
import { useLowStock } from '../../features/stock/lowStockHooks';
import { useSplitSelection } from '../../hooks/useSplitSelection';
import { getErrorMessage } from '../../services/errorMessages';
import { AddAllBar } from './AddAllBar';
import { LabelsSheet } from './LabelsSheet';
import { LowStockList } from './LowStockList';
import { UnitDetail } from './UnitDetail';

export function LowStockScreen() {
  const navigation = useNavigation();
  const { data, error, refetch, chooseBuilding, loadMore, loadAllUnits } = useLowStock();
  const { selectedId, onSelect } = useSplitSelection(storageUnitId =>
    navigation.navigate('UnitDetail', { storageUnitId }),
  );
  const [isLabelsSheetOpen, setIsLabelsSheetOpen] = useState(false);

  function renderList() {
    if (error) {
      return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    }
    if (data === undefined) {
      return <ListSkeleton />;
    }
    return (
      <>
        <LowStockList
          lowStock={data}
          selectedUnitId={selectedId}
          onSelect={onSelect}
          onChooseBuilding={chooseBuilding}
          onEndReached={loadMore}
        />
        {data.unitCount > 0 && <AddAllBar unitCount={data.unitCount} loadUnits={loadAllUnits} />}
      </>
    );
  }

  return (
    <Screen
      title="Low stock"
      actions={
        <IconButton
          icon="printer-outline"
          label="Bin labels"
          variant="header"
          onPress={() => setIsLabelsSheetOpen(true)}
        />
      }
    >
      <SplitView
        list={renderList()}
        detail={selectedId && <UnitDetail key={selectedId} storageUnitId={selectedId} />}
        placeholder={{
          icon: 'tray-full',
          title: 'No unit selected',
          message: 'Choose a unit to see its level, open orders and history.',
        }}
      />
      <LabelsSheet isOpen={isLabelsSheetOpen} onClose={() => setIsLabelsSheetOpen(false)} />
    </Screen>
  );
}
