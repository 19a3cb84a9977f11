import { findUnitSite } from '../../features/catalog/catalogLookups';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { switchSite } from '../../features/sites/sitesThunks';
import { useAppDispatch } from '../useAppDispatch';
import { useAppSelector } from '../useAppSelector';
import { useToast } from '../useToast';
import type { ScanResult } from './scanResult';

/** Returns a function that offers to switch site if `barcode` is a unit of another permitted one. */
export function useSiteSwitchOffer() {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const showToast = useToast();

  return async (barcode: string): Promise<ScanResult | undefined> => {
    // Only the server knows other sites' units. Without its answer the code is simply not found.
    const site = isOffline ? null : await dispatch(findUnitSite(barcode)).catch(() => null);
    if (site === null) {
      return undefined;
    }
    return {
      status: 'warning',
      title: 'Unit not found at this site',
      detail: `It belongs to ${site.name}.`,
      action: {
        label: `Switch to ${site.code}`,
        onPress() {
          dispatch(switchSite(site.id));
          showToast({ message: `Switched to ${site.name}` });
        },
      },
    };
  };
}
