import type { ScanStatus } from '../../hooks/scanning/scanResult';
import { DARK_COLORS, type Tone } from '../../theme/tokens';
import type { IconName } from '../Icon';

export const SCAN_APPEARANCES: Record<ScanStatus, { tone: Tone; icon: IconName }> = {
  matched: { tone: 'success', icon: 'check-circle-outline' },
  warning: { tone: 'warning', icon: 'alert-outline' },
  notFound: { tone: 'danger', icon: 'barcode-off' },
};

/** The camera area is dark in both themes. */
export const CAMERA_COLORS = DARK_COLORS;
