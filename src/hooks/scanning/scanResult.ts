import type { Action } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import type { ParsedBarcode } from '../../domain/barcode/parseBarcode';

export type ScanStatus = 'matched' | 'warning' | 'notFound';

export interface ScanChoice {
  key: string;
  title: string;
  subtitle?: string;
  icon: IconName;
  onSelect(): void;
}

/** What the user sees, feels and hears about one scan. */
export interface ScanResult {
  status: ScanStatus;
  title: string;
  detail?: string;
  action?: Action;
  /** Opens a sheet. Scans are ignored until it closes. */
  choices?: ScanChoice[];
}

/** Acts on a code, whichever source it came from. */
export type ScanHandler = (barcode: ParsedBarcode) => ScanResult | Promise<ScanResult>;

export interface ScanRecord extends ScanResult {
  id: number;
}
