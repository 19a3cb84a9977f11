import { View } from 'react-native';
import { Banner, Button, Card, Text } from '../../components';
import { QuantityTile } from '../../components/QuantityTile';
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

function describeDamage({ damagedQuantity }: ShipmentLine | LineCount): string | undefined {
  return damagedQuantity > 0 ? `${formatQuantity(damagedQuantity)} damaged` : undefined;
}

function LineComparison({ line, count }: { line: ShipmentLine; count: LineCount }) {
  return (
    <View className="gap-2">
      <Text variant="strong">{line.name}</Text>
      <View className="flex-row flex-wrap gap-2">
        <QuantityTile label="Expected" value={formatQuantity(line.expectedQty)} />
        <QuantityTile
          label="Recorded"
          value={formatQuantity(line.receivedQty)}
          caption={describeDamage(line)}
        />
        <QuantityTile
          label="Yours"
          value={`+${formatQuantity(count.quantity)}`}
          caption={describeDamage(count)}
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
