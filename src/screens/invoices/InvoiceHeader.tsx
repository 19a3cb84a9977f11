import { View } from 'react-native';
import { Card, StatusChip, Text } from '../../components';
import { OrderLinkRow } from '../../components/OrderLinkRow';
import { formatDate } from '../../domain/formatDate';
import { formatMoney } from '../../domain/money';
import type { Invoice } from '../../services/generated';
import { INVOICE_STATUSES, isOverdue, OVERDUE } from './invoiceAppearance';

function InvoiceDate({ label, date }: { label: string; date: string | null }) {
  return (
    date && (
      <View accessible className="gap-0.5">
        <Text variant="label">{label}</Text>
        <Text variant="captionStrong">{formatDate(date)}</Text>
      </View>
    )
  );
}

export function InvoiceHeader({ invoice }: { invoice: Invoice }) {
  const { orderId, orderNumber } = invoice;
  return (
    <Card hasPadding={false}>
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap items-start justify-between gap-2">
          <View className="shrink gap-0.5">
            <Text role="heading" variant="heading" selectable>
              {invoice.number}
            </Text>
            <Text variant="caption">{invoice.supplierName}</Text>
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            <StatusChip {...INVOICE_STATUSES[invoice.status]} />
            {isOverdue(invoice) && <StatusChip {...OVERDUE} />}
          </View>
        </View>
        <Text variant="display">{formatMoney(invoice.total, invoice.currency)}</Text>
        <View className="flex-row flex-wrap gap-x-6 gap-y-2">
          <InvoiceDate label="Issued" date={invoice.date} />
          <InvoiceDate label="Due" date={invoice.dueDate} />
          <InvoiceDate label="Paid on" date={invoice.paidAt} />
        </View>
      </View>
      {orderId && orderNumber && <OrderLinkRow orderId={orderId} orderNumber={orderNumber} />}
    </Card>
  );
}
