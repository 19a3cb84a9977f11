import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ErrorState, IconButton, ListSkeleton, Screen, SplitView } from '../../components';
import { useLowUnits } from '../../features/stock/lowStockHooks';
import { useIsTablet } from '../../hooks/useIsTablet';
import { getErrorMessage } from '../../services/errorMessages';
import { LabelsSheet } from './LabelsSheet';
import { LowStockList } from './LowStockList';
import { UnitDetail } from './UnitDetail';

export function LowStockScreen() {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { data, error, refetch } = useLowUnits();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isLabelsSheetOpen, setIsLabelsSheetOpen] = useState(false);

  function openUnit(storageUnitId: string) {
    if (isTablet) {
      setSelectedId(storageUnitId);
    } else {
      navigation.navigate('UnitDetail', { storageUnitId });
    }
  }

  function renderList() {
    if (error) {
      return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    }
    if (data === undefined) {
      return <ListSkeleton />;
    }
    return (
      <LowStockList
        units={data}
        selectedUnitId={isTablet ? selectedId : null}
        onSelect={openUnit}
      />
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
          title: 'Choose a unit',
          message: 'Its level, open orders and history appear here.',
        }}
      />
      <LabelsSheet isOpen={isLabelsSheetOpen} onClose={() => setIsLabelsSheetOpen(false)} />
    </Screen>
  );
}
