import { formatBarcode } from '../../domain/barcode/formatBarcode';
import { findStorageUnitByBarcode } from '../../features/catalog/catalogLookups';
import type { StorageUnit } from '../../services/generated';
import { useAppDispatch } from '../useAppDispatch';
import type { ScanHandler, ScanResult } from './scanResult';
import { useSiteSwitchOffer } from './useSiteSwitchOffer';

/** A handler that passes the scanned unit to `handleUnit`, and explains any other code. */
export function useStorageUnitScanHandler(
  handleUnit: (unit: StorageUnit) => ScanResult | Promise<ScanResult>,
): ScanHandler {
  const dispatch = useAppDispatch();
  const offerSiteSwitch = useSiteSwitchOffer();

  return async barcode => {
    const unit = await dispatch(findStorageUnitByBarcode([barcode.text]));
    if (unit !== null) {
      return handleUnit(unit);
    }
    const offer = await offerSiteSwitch(barcode.text);
    return (
      offer ?? {
        status: 'notFound',
        title: 'Unit not found at this site',
        detail: formatBarcode(barcode),
      }
    );
  };
}
