import type { Scanner } from '../../hooks/scanning/useScanner';
import { Card } from '../Card';
import { ScanChoiceSheet } from './ScanChoiceSheet';
import { ScanResultRow } from './ScanResultRow';

/**
 * For a screen with no camera. It shows the latest result unless that is a plain match,
 * which the screen itself shows by acting on it.
 */
export function ScanFeedback({ scanner }: { scanner: Scanner }) {
  const [record] = scanner.records;
  const isShown = record !== undefined && (record.status !== 'matched' || record.action);
  return (
    <>
      {isShown && (
        <Card hasPadding={false} className="px-3 py-2">
          <ScanResultRow result={record} onActionPressed={scanner.dismissOptions} />
        </Card>
      )}
      <ScanChoiceSheet scanner={scanner} />
    </>
  );
}
