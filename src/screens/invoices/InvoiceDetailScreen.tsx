import { Screen } from '../../components';
import type { StackScreenProps } from '../../navigation/routes';
import { InvoiceDetail } from './InvoiceDetail';

export function InvoiceDetailScreen({ route }: StackScreenProps<'InvoiceDetail'>) {
  return (
    <Screen title="Invoice">
      <InvoiceDetail invoiceId={route.params.invoiceId} />
    </Screen>
  );
}
