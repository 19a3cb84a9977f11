import { findUnitSite } from '../../features/catalog/catalogLookups';
import { switchSite } from '../../features/sites/sitesThunks';
import { useAppDispatch } from '../useAppDispatch';
import { useToast } from '../useToast';
import type { ScanResult } from './scanResult';

/** Returns a function that offers to switch site if `barcode` is a unit of another permitted one. */
export function useSiteSwitchOffer() {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return async (barcode: string): Promise<ScanResult | undefined> => {
    const site = await dispatch(findUnitSite(barcode));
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
