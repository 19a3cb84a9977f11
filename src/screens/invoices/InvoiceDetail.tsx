import { useNavigation } from '@react-navigation/native';
import {
  Banner,
  Card,
  DetailSkeleton,
  KeyValueList,
  QueryView,
  ScrollContent,
  SectionTitle,
} from '../../components';
import { ReportProblemRow } from '../../components/ReportProblemRow';
import { formatCount } from '../../domain/formatQuantity';
import { createInvoicePrefill } from '../../domain/invoiceDifferences';
import { formatMoney } from '../../domain/money';
import type { Invoice } from '../../services/generated';
import { useGetInvoiceQuery } from '../../services/invoicesApi';
import { DownloadBar } from './DownloadBar';
import { describeFlaggedLines } from './invoiceAppearance';
import { InvoiceHeader } from './InvoiceHeader';
import { InvoiceLineCard } from './InvoiceLineCard';

const NOT_FOUND = {
  title: 'This invoice is no longer available',
  message: 'It was removed, or you no longer have access to its site.',
};

function InvoiceTotals({ invoice: { subtotal, charges, total, currency } }: { invoice: Invoice }) {
  const rows = [
    { label: 'Subtotal', value: formatMoney(subtotal, currency) },
    ...charges.map(({ label, amount }) => ({ label, value: formatMoney(amount, currency) })),
    { label: 'Total', value: formatMoney(total, currency), isEmphasized: true },
  ];
  return (
    <Card>
      <KeyValueList rows={rows} />
    </Card>
  );
}

function InvoiceContent({ invoice, onRefresh }: { invoice: Invoice; onRefresh(): unknown }) {
  const navigation = useNavigation();
  const { flaggedLineCount, lines, currency } = invoice;
  const prefill = createInvoicePrefill(invoice);
  const reportProblem = () => navigation.navigate('NewTicket', { prefill });

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <InvoiceHeader invoice={invoice} />
        {flaggedLineCount > 0 && (
          <Banner
            tone="warning"
            icon="flag-outline"
            title={describeFlaggedLines(flaggedLineCount)}
            message="A quantity or price doesn't match."
            action={{ label: 'Report a problem', onPress: reportProblem }}
          />
        )}
        <SectionTitle title={formatCount(lines.length, 'line')} />
        {lines.map(line => (
          <InvoiceLineCard key={line.id} line={line} currency={currency} />
        ))}
        <SectionTitle title="Charges and total" />
        <InvoiceTotals invoice={invoice} />
        {flaggedLineCount === 0 && <ReportProblemRow recordName="invoice" prefill={prefill} />}
      </ScrollContent>
      <DownloadBar invoice={invoice} />
    </>
  );
}

export function InvoiceDetail({ invoiceId }: { invoiceId: string }) {
  const query = useGetInvoiceQuery(invoiceId);
  return (
    <QueryView query={query} skeleton={<DetailSkeleton />} notFound={NOT_FOUND}>
      {invoice => <InvoiceContent invoice={invoice} onRefresh={query.refetch} />}
    </QueryView>
  );
}
