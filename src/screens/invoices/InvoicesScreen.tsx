import { Screen, SplitView } from '../../components';
import { FilteredList } from '../../components/FilteredList';
import { useListFilter } from '../../hooks/useListFilter';
import { useSplitSelection } from '../../hooks/useSplitSelection';
import type { StackScreenProps } from '../../navigation/routes';
import type { InvoiceStatus } from '../../services/generated';
import { useListInvoicesInfiniteQuery } from '../../services/invoicesApi';
import { INVOICE_STATUSES } from './invoiceAppearance';
import { InvoiceDetail } from './InvoiceDetail';
import { InvoiceRow } from './InvoiceRow';

export function InvoicesScreen({ navigation }: StackScreenProps<'Invoices'>) {
  const { selectedId, onSelect } = useSplitSelection(invoiceId =>
    navigation.navigate('InvoiceDetail', { invoiceId }),
  );
  const { filter, setFilter, queryArgument } = useListFilter<InvoiceStatus>();
  const query = useListInvoicesInfiniteQuery(queryArgument);

  const list = (
    <FilteredList
      itemName="invoices"
      searchPlaceholder="Invoice, order or supplier"
      statuses={INVOICE_STATUSES}
      filter={filter}
      onFilterChange={setFilter}
      query={query}
      renderItem={invoice => (
        <InvoiceRow
          invoice={invoice}
          isSelected={invoice.id === selectedId}
          onPress={() => onSelect(invoice.id)}
        />
      )}
      emptyState={{
        icon: 'receipt-text-outline',
        title: 'No invoices yet',
        message: "Suppliers' invoices for this site appear here once they are shared.",
      }}
    />
  );

  return (
    <Screen title="Invoices">
      <SplitView
        list={list}
        detail={selectedId && <InvoiceDetail key={selectedId} invoiceId={selectedId} />}
        placeholder={{
          icon: 'receipt-text-outline',
          title: 'No invoice selected',
          message: 'Choose an invoice to compare it with what you received.',
        }}
      />
    </Screen>
  );
}
