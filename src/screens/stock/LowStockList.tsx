import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, FilterChips, PagedList, SectionTitle } from '../../components';
import { RefusedUnitChanges } from '../../components/stock/RefusedUnitChanges';
import { compareNames } from '../../domain/compareNames';
import { groupLowUnits } from '../../domain/restock';
import { refreshSite } from '../../features/sync/refreshSite';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import type { StorageUnit } from '../../services/generated';
import { AddAllBar } from './AddAllBar';
import { LowStockRow } from './LowStockRow';

interface LowStockListProps {
  units: StorageUnit[];
  selectedUnitId: string | null;
  onSelect(storageUnitId: string): void;
}

export function LowStockList({ units, selectedUnitId, onSelect }: LowStockListProps) {
  const dispatch = useAppDispatch();
  const [chosenBuilding, setChosenBuilding] = useState<string | null>(null);
  const buildings = useMemo(
    () => [...new Set(units.map(unit => unit.building))].sort(compareNames),
    [units],
  );
  // The chosen building leaves the list once its last unit reaches target.
  const building = buildings.find(name => name === chosenBuilding) ?? null;
  const shownUnits = useMemo(
    () => units.filter(unit => building === null || unit.building === building),
    [units, building],
  );
  const items = useMemo(
    () => groupLowUnits(shownUnits).flatMap(area => [area.name, ...area.units]),
    [shownUnits],
  );

  return (
    <>
      {buildings.length > 1 && (
        <View className="pt-2">
          <FilterChips
            label="Building"
            value={building}
            onChange={setChosenBuilding}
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
        onRefresh={() => dispatch(refreshSite())}
      />
      {shownUnits.length > 0 && <AddAllBar units={shownUnits} />}
    </>
  );
}
