import { View } from 'react-native';
import { Card, IconSquare, StatusChip, Text } from '../../components';
import { formatShortDate } from '../../domain/formatDate';
import { formatMoney } from '../../domain/money';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { InvoiceSummary } from '../../services/generated';
import { describeFlaggedLines, INVOICE_STATUSES, isOverdue, OVERDUE } from './invoiceAppearance';

interface InvoiceRowProps {
  invoice: InvoiceSummary;
  isSelected: boolean;
  onPress(): void;
}

export function InvoiceRow({ invoice, isSelected, onPress }: InvoiceRowProps) {
  const isLargeText = useIsLargeText();
  const status = INVOICE_STATUSES[invoice.status];
  return (
    <Card isSelected={isSelected} onPress={onPress} className="flex-row gap-3">
      {!isLargeText && (
        <IconSquare
          icon="receipt-text-outline"
          tone={invoice.status === 'paid' ? 'success' : 'primary'}
        />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="strong" numberOfLines={2} className="shrink">
            {invoice.number}
          </Text>
          <Text variant="number">{formatMoney(invoice.total, invoice.currency)}</Text>
        </View>
        <Text variant="caption" numberOfLines={2}>
          {invoice.supplierName} · {formatShortDate(invoice.date)}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <StatusChip {...status} />
          {isOverdue(invoice) && <StatusChip {...OVERDUE} />}
          {invoice.flaggedLineCount > 0 && (
            <StatusChip
              tone="warning"
              icon="flag-outline"
              label={describeFlaggedLines(invoice.flaggedLineCount)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}
