import { formatBarcode } from '../../domain/barcode/formatBarcode';
import { openMatches } from '../../hooks/scanning/openMatches';
import type { ScanHandler } from '../../hooks/scanning/scanResult';
import { useSiteSwitchOffer } from '../../hooks/scanning/useSiteSwitchOffer';
import { useMatchFinders } from './useMatchFinders';

export function useAnythingScanHandler(): ScanHandler {
  const { findUnits, findProducts, findShipments } = useMatchFinders();
  const offerSiteSwitch = useSiteSwitchOffer();
  return async barcode => {
    const matches = await Promise.all([
      findUnits(barcode),
      findProducts(barcode),
      findShipments(barcode),
    ]);
    return (
      openMatches(matches.flat(), barcode) ??
      (await offerSiteSwitch(barcode.text)) ?? {
        status: 'notFound',
        title: 'No match at this site',
        detail: formatBarcode(barcode),
      }
    );
  };
}
