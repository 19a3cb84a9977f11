import { View } from 'react-native';
import { Banner, Button, Card, Text } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';
import { isNoteMissing } from '../../domain/receiving/lineRules';
import { getLineCount, isBaseStale, type LineCount } from '../../domain/receiving/receiptDraft';
import type { ReceiptEntry } from '../../features/shipments/receiptSelectors';
import { getErrorMessage } from '../../services/errorMessages';
import type { Shipment, ShipmentLine } from '../../services/generated';
import { useUnsentReceiptActions } from './useUnsentReceiptActions';

interface ReceiptReviewCardProps {
  shipment: Shipment;
  entry: ReceiptEntry;
}

interface FigureProps {
  label: string;
  value: string;
  damagedQuantity?: number;
}

function Figure({ label, value, damagedQuantity = 0 }: FigureProps) {
  return (
    <View className="grow gap-0.5 rounded-xl bg-background px-3 py-2">
      <Text variant="label">{label}</Text>
      <Text variant="number">{value}</Text>
      {damagedQuantity > 0 && (
        <Text variant="caption">{formatQuantity(damagedQuantity)} damaged</Text>
      )}
    </View>
  );
}

function LineComparison({ line, count }: { line: ShipmentLine; count: LineCount }) {
  return (
    <View className="gap-2">
      <Text variant="strong">{line.name}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Figure label="Expected" value={formatQuantity(line.expectedQty)} />
        <Figure
          label="Recorded"
          value={formatQuantity(line.receivedQty)}
          damagedQuantity={line.damagedQuantity}
        />
        <Figure
          label="Yours"
          value={`+${formatQuantity(count.quantity)}`}
          damagedQuantity={count.damagedQuantity}
        />
      </View>
    </View>
  );
}

/** A receipt that the server questioned. It stays here until the worker decides. */
export function ReceiptReviewCard({ shipment, entry }: ReceiptReviewCardProps) {
  const { resendCount, editCount, discardCount } = useUnsentReceiptActions(shipment, entry);
  const countedLines = shipment.lines
    .filter(line => line.id in entry.payload.counts)
    .map(line => ({ line, count: getLineCount(entry.payload, line) }));
  const isMissingNote = countedLines.some(({ line, count }) => isNoteMissing(line, count));
  const changedLines = countedLines.filter(({ line, count }) => isBaseStale(line, count));
  const shownLines = changedLines.length > 0 ? changedLines : countedLines;
  const otherLineCount = countedLines.length - shownLines.length;

  return (
    <Card aria-label="Receipt to review" className="gap-3">
      <Banner
        tone="warning"
        title="Your count isn't recorded yet"
        message={getErrorMessage(entry.failure)}
      />
      {shownLines.map(({ line, count }) => (
        <LineComparison key={line.id} line={line} count={count} />
      ))}
      {otherLineCount > 0 && (
        <Text variant="caption">The other lines that you counted are waiting with these.</Text>
      )}
      {isMissingNote ? (
        <Text variant="caption">
          With your count, the total is more than 10% over. Edit it to correct it or to add a note.
        </Text>
      ) : (
        <Button
          label={changedLines.length > 0 ? 'Add my count' : 'Send again'}
          onPress={resendCount}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Edit count"
          variant={isMissingNote ? 'primary' : 'secondary'}
          size="medium"
          className="grow"
          onPress={editCount}
        />
        <Button
          label="Discard"
          variant="outline"
          size="medium"
          className="grow"
          onPress={discardCount}
        />
      </View>
    </Card>
  );
}
