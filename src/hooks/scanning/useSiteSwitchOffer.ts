import { findUnitSite } from '../../features/catalog/findUnitSite';
import { switchSite } from '../../features/sites/sitesThunks';
import { useAppDispatch } from '../useAppDispatch';
import { useToast } from '../useToast';
import { useDiscardConfirmation } from '../useUnsavedWorkGuard';
import type { ScanResult } from './scanResult';

/** Returns a function that offers to switch site if `barcode` is a unit of another permitted one. */
export function useSiteSwitchOffer() {
  const dispatch = useAppDispatch();
  const confirmDiscard = useDiscardConfirmation();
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
        async onPress() {
          if (await confirmDiscard()) {
            dispatch(switchSite(site.id));
            showToast({ message: `Switched to ${site.name}` });
          }
        },
      },
    };
  };
}
