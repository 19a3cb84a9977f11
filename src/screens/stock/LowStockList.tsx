import { useMemo } from 'react';
import { View } from 'react-native';
import { EmptyState, FilterChips, PagedList, SectionTitle } from '../../components';
import { RefusedUnitChanges } from '../../components/stock/RefusedUnitChanges';
import { groupLowUnits } from '../../domain/restock';
import type { LowStock } from '../../features/stock/lowStockHooks';
import { refreshSite } from '../../features/sync/refreshSite';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { LowStockRow } from './LowStockRow';

interface LowStockListProps {
  lowStock: LowStock;
  selectedUnitId: string | null;
  onSelect(storageUnitId: string): void;
  onChooseBuilding(building: string | null): void;
  onEndReached(): void;
}

export function LowStockList({
  lowStock: { buildings, building, units },
  selectedUnitId,
  onSelect,
  onChooseBuilding,
  onEndReached,
}: LowStockListProps) {
  const dispatch = useAppDispatch();
  const items = useMemo(
    () => groupLowUnits(units).flatMap(area => [area.name, ...area.units]),
    [units],
  );

  return (
    <>
      {buildings.length > 1 && (
        <View className="pt-2">
          <FilterChips
            label="Building"
            value={building}
            onChange={onChooseBuilding}
            options={[
              { value: null, label: 'All buildings' },
              ...buildings.map(name => ({ value: name, label: name })),
            ]}
          />
        </View>
      )}
      <PagedList
        key={building}
        items={items}
        getKey={item => (typeof item === 'string' ? item : item.id)}
        getItemType={item => typeof item}
        header={<RefusedUnitChanges />}
        renderItem={item =>
          typeof item === 'string' ? (
            <SectionTitle title={item} />
          ) : (
            <LowStockRow
              unit={item}
              isSelected={item.id === selectedUnitId}
              onPress={() => onSelect(item.id)}
            />
          )
        }
        empty={
          <EmptyState
            icon="check-decagram-outline"
            tone="success"
            title="Nothing is running low"
            message="Units appear here when they fall below their restock target."
          />
        }
        onEndReached={onEndReached}
        onRefresh={() => dispatch(refreshSite())}
      />
    </>
  );
}
