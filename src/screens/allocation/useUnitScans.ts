import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { formatUnitArea } from '../../domain/storageUnit';
import { useStorageUnitsById } from '../../features/catalog/catalogHooks';
import { useScanner } from '../../hooks/scanning/useScanner';
import { useStorageUnitScanHandler } from '../../hooks/scanning/useStorageUnitScanHandler';
import type { StackScreenProps } from '../../navigation/routes';
import type { StorageUnit } from '../../services/generated';
import type { RowFocus } from './useAllocationRows';

/**
 * Passes each scanned unit to `addUnit`. A wedge scanner reads into the sheet; the camera is a
 * screen of its own, which returns the unit as `scannedUnitId`.
 */
export function useUnitScans(
  scannedUnitId: string | undefined,
  addUnit: (unit: StorageUnit) => RowFocus,
) {
  const navigation = useNavigation<StackScreenProps<'Allocation'>['navigation']>();
  const unitsById = useStorageUnitsById(scannedUnitId ? [scannedUnitId] : []);
  const scannedUnit = scannedUnitId ? unitsById[scannedUnitId] : undefined;

  const acceptScannedUnit = useEffectEvent((unit: StorageUnit) => {
    addUnit(unit);
    navigation.setParams({ storageUnitId: undefined });
  });

  useEffect(() => {
    if (scannedUnit) {
      acceptScannedUnit(scannedUnit);
    }
  }, [scannedUnit]);

  const handleScan = useStorageUnitScanHandler(unit => ({
    status: 'matched',
    title: `${unit.unitCode} ${addUnit(unit).wasListed ? 'is already added' : 'added'}`,
    detail: formatUnitArea(unit),
  }));
  return useScanner(handleScan);
}
