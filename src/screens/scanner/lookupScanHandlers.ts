import { formatBarcode } from '../../domain/barcode/formatBarcode';
import type { ParsedBarcode } from '../../domain/barcode/parseBarcode';
import type { ScanChoice, ScanHandler, ScanResult } from '../../hooks/scanning/scanResult';
import { useSiteSwitchOffer } from '../../hooks/scanning/useSiteSwitchOffer';
import { useMatchFinders } from './useMatchFinders';

/** Opens a single match, offers a choice among several, and returns undefined for none. */
function openMatches(matches: ScanChoice[], barcode: ParsedBarcode): ScanResult | undefined {
  const [firstMatch, ...otherMatches] = matches;
  if (firstMatch === undefined) {
    return undefined;
  }
  if (otherMatches.length > 0) {
    const title = `${matches.length} matches`;
    return { status: 'matched', title, detail: formatBarcode(barcode), choices: matches };
  }
  firstMatch.onSelect();
  return { status: 'matched', title: firstMatch.title, detail: firstMatch.subtitle };
}

export function useShipmentScanHandler(): ScanHandler {
  const { findShipments } = useMatchFinders();
  return async barcode =>
    openMatches(await findShipments(barcode), barcode) ?? {
      status: 'notFound',
      title: 'Shipment not found at this site',
      detail: formatBarcode(barcode),
    };
}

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
