import { View } from 'react-native';
import { Card, Icon, Text } from '../../components';
import { QuantityTile } from '../../components/QuantityTile';
import { formatQuantity } from '../../domain/formatQuantity';
import { describeLineDifferences } from '../../domain/invoiceDifferences';
import { formatMoney, formatUnitPrice } from '../../domain/money';
import type { InvoiceLine, InvoiceLineComparison } from '../../services/generated';

function Finding({ message, isFlagged }: { message: string; isFlagged: boolean }) {
  const color = isFlagged ? 'warning' : 'success';
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={isFlagged ? 'flag' : 'check-circle'} size={16} isInline color={color} />
      <Text variant="captionStrong" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

function describeMatch({ quantityDifference }: InvoiceLineComparison): string {
  return quantityDifference === 0
    ? 'Matches what was received'
    : `${formatQuantity(-quantityDifference)} received and not billed yet`;
}

export function InvoiceLineCard({ line, currency }: { line: InvoiceLine; currency: string }) {
  const { comparison } = line;
  const pricing = `${formatQuantity(line.quantity)} × ${formatUnitPrice(line.unitPrice, currency)}`;
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="strong">{line.description}</Text>
        {comparison && <Text variant="caption">{comparison.partNumber}</Text>}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text color="secondaryText">{pricing}</Text>
          <Text variant="number" className="ml-auto">
            {formatMoney(line.amount, currency)}
          </Text>
        </View>
      </View>
      {comparison && (
        <>
          <View className="flex-row flex-wrap gap-2">
            <QuantityTile label="Ordered" value={formatQuantity(comparison.orderedQuantity)} />
            <QuantityTile label="Received" value={formatQuantity(comparison.receivedQuantity)} />
            <QuantityTile
              label="Billed"
              value={formatQuantity(comparison.billedQuantity)}
              isFlagged={comparison.quantityDifference > 0}
            />
          </View>
          <View className="gap-1">
            {describeLineDifferences(line, currency).map(message => (
              <Finding key={message} message={message} isFlagged />
            ))}
            {!comparison.isFlagged && (
              <Finding message={describeMatch(comparison)} isFlagged={false} />
            )}
            {comparison.billedQuantity !== line.quantity && (
              <Text variant="caption">Billed is the total on all of this order's invoices.</Text>
            )}
          </View>
        </>
      )}
    </Card>
  );
}
